/* An item that is a set of facts with its actions below, not a conversation. */
.facts {
  display: grid;
  flex: 1;
  align-content: start;
  justify-items: start;
  gap: 1.25rem;
  padding: 1.5rem var(--gutter);
  overflow-y: auto;
  outline-offset: -2px;
  font-size: 1rem;
  & dl {
    width: min(100%, 40rem);
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }
  & dd a {
    color: var(--brand);
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 0.75rem;
  padding: 1rem var(--gutter);
  border-top: 1px solid var(--divider);
  & p {
    flex-basis: 100%;
    color: var(--muted);
  }
}

.change {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 1rem;
  padding: 1.5rem var(--gutter);
  overflow-y: auto;
  outline-offset: -2px;
}
.sides {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  gap: 0.75rem;
  margin: 0;
  & > div {
    padding: 1rem;
    border-radius: var(--card-radius);
    background: var(--background);
  }
  & > div:last-child {
    background: color-mix(in srgb, var(--brand) 11%, var(--surface));
  }
  & dt {
    margin-bottom: 0.25rem;
    color: var(--muted);
  }
  & dd {
    margin: 0;
    font-size: 1rem;
    line-height: 1.5;
    white-space: pre-line;
  }
}
.proof {
  color: var(--muted);
}
.decision {
  padding: 1rem var(--gutter);
  border-top: 1px solid var(--divider);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.5rem;
  margin-top: 0.75rem;
}

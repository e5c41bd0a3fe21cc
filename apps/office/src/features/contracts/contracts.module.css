.heading {
  margin-bottom: 0.5rem;
  & span {
    margin-left: 0.25rem;
    color: var(--muted);
    font-weight: 400;
  }
}
.contract {
  margin-top: 0.375rem;
  border: 1px solid var(--divider);
  border-radius: var(--control-radius);
  background: var(--surface);
  & summary {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding: 0.5rem 0.75rem;
    border-radius: var(--control-radius);
    cursor: pointer;
  }
  & summary:hover {
    background: var(--pressed);
  }
  &[open] summary {
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
  &[open] .chevron {
    rotate: 180deg;
  }
}
.icon {
  margin-right: 0.125rem;
  color: var(--brand);
}
.chevron {
  color: var(--muted);
}
.name {
  flex: 1;
  min-width: 0;
  color: var(--muted);
  & strong {
    display: block;
    color: var(--text);
    hyphens: auto;
  }
}
.more {
  display: grid;
  gap: 0.75rem;
  padding: 0.75rem;
  border-top: 1px solid var(--divider);
}

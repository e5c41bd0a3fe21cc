.timeline {
  flex: 1;
  min-height: 11rem;
  padding: 1.5rem var(--gutter);
  overflow-y: auto;
  outline-offset: -2px;
  & > ol {
    margin-top: 1rem;
  }
}
.stack,
.report,
.form,
.file {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.5rem;
}
.form {
  gap: 1rem;
}
.report {
  max-width: 43rem;
  padding: 1rem;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
}
.entry {
  display: grid;
  grid-template-columns: auto minmax(0, 40rem);
  justify-content: start;
  gap: 0.75rem;
  padding-top: 1rem;
  scroll-margin: 1.5rem;
  &[data-new='true'] .words {
    outline: 1px solid var(--warningText);
  }
}
.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  padding-top: 0.375rem;
}
.muted,
.byline time {
  color: var(--muted);
}
.words {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.25rem;
  padding: 0.75rem 1rem;
  border-radius: var(--control-radius);
  background: var(--background);
  white-space: pre-wrap;
  & :is(p, ul) {
    font-size: 1rem;
  }
  & ul {
    padding-left: 1.25rem;
    list-style: disc;
  }
  & .amount {
    font-size: 1.5rem;
    font-variant-numeric: tabular-nums;
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.5rem;
  padding: 1rem var(--gutter);
  border-top: 1px solid var(--divider);
  color: var(--muted);
}
.file a {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.125rem 0.5rem;
  margin-bottom: 0.5rem;
  padding: 0.75rem;
  border-radius: var(--control-radius);
  background: var(--surface);
  color: inherit;
  text-decoration: none;
  &:hover {
    background: var(--pressed);
  }
  & > .muted {
    width: 100%;
  }
}

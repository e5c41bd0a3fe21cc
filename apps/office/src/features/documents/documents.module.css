.title {
  padding: 0.25rem 0;
  border: 0;
  background: none;
  color: var(--brand);
  font: inherit;
  font-weight: var(--strong);
  text-align: left;
  text-decoration: underline;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.state {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 0.5rem;
}
.publish {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 19rem;
  gap: 1.25rem;
  @media (width < 52rem) {
    grid-template-columns: minmax(0, 1fr);
  }
}
.form {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}
.recipient {
  display: grid;
  padding: 0.75rem 1rem;
  border-radius: var(--control-radius);
  background: var(--background);
  color: var(--muted);
  & strong {
    color: var(--text);
    font-size: 1.0625rem;
  }
}
.hint {
  color: var(--muted);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0.5rem;
  margin-top: auto;
}

.columns {
  display: grid;
  grid-template-columns: 22rem minmax(0, 1fr);
  gap: 1.5rem;
  @media (width < 60rem) {
    grid-template-columns: minmax(0, 1fr);
  }
}
.cards {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}

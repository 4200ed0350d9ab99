.formCard {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px 32px;
  align-items: start;
}

@media (min-width: 75em) {
  .formCard {
    grid-template-columns: 290px minmax(0, 1fr);
  }
}

.figureRow {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: var(--mantine-spacing-md);
}

.figureAmount {
  font-size: 2.25rem;
  line-height: 1.2;
}

.amount {
  white-space: nowrap;
}

.details {
  overflow-wrap: anywhere;
}

@media print {
  .figureRow > * {
    border: 1px solid var(--color-border);
  }
}

@media screen and (width < 48em) {
  .figureRow {
    display: flex;
    flex-wrap: wrap;
    gap: var(--mantine-spacing-xs);
  }

  .figureRow > * {
    flex: 1 1 40%;
  }

  .figureRow > :first-child {
    flex-basis: 100%;
  }

  .figureRow > :not(:first-child) .figureAmount {
    font-size: 1.625rem;
  }
}

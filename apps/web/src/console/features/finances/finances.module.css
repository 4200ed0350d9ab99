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
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: var(--mantine-spacing-xs);
  }

  .figureRow > :first-child {
    grid-column: span 2;
  }

  .figureRow > :not(:first-child) .figureAmount {
    font-size: 1.625rem;
  }
}

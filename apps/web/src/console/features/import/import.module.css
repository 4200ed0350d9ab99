.dropZone {
  border: 2px dashed var(--color-border-strong);
}

.dropZone[data-active='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-subtle);
}

.formCard {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px 32px;
  align-items: baseline;
}

@media (min-width: 75em) {
  .formCard {
    grid-template-columns: 290px minmax(0, 1fr);
  }
}

.applyBar {
  position: sticky;
  bottom: 12px;
  z-index: 2;
  border: 1px solid var(--color-border-strong);
}

.dropZone {
  border: 2px dashed var(--color-border-strong);
}

.dropZone[data-active='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-subtle);
}

.dropZone {
  border: 2px dashed var(--color-border-strong);
}

.dropZone[data-active='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-subtle);
}

.applyBar {
  position: sticky;
  bottom: 12px;
  z-index: 2;
  border: 1px solid var(--color-border-strong);
}

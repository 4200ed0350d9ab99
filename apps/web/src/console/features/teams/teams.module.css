.patternOption {
  display: grid;
  justify-items: center;
  gap: 2px;
  padding-block: 8px;
}

.patternOption[data-checked] {
  border-color: var(--color-primary);
  background: var(--color-primary-subtle);
}

body {
  background: var(--color-background);
  overflow-wrap: break-word;
}

/* Titles, scores, minutes and shirt numbers. */
.numeral,
.mantine-Modal-title {
  font-family: 'Barlow Condensed', sans-serif;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.mantine-Modal-title {
  font-size: 1.625rem;
  line-height: 1.1;
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--color-text-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
  white-space: nowrap;
}

.mantine-Badge-root {
  min-width: max-content;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-InputWrapper-label {
  margin-bottom: 2px;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--color-border-strong);
}

.mantine-Checkbox-input:not(:checked, :disabled),
.mantine-Radio-radio:not(:checked, :disabled),
.mantine-RadioIndicator-indicator:not([data-checked]) {
  border-color: var(--color-border-strong);
}

/* iOS zooms into a field whose text is smaller than 16 px. */
@media (pointer: coarse) {
  .mantine-Input-input {
    font-size: 1rem;
  }
}

@media print {
  body {
    background: white;
  }

  .screen-only,
  .mantine-AppShell-header,
  .mantine-AppShell-navbar,
  .mantine-Notifications-root {
    display: none;
  }

  .mantine-AppShell-main {
    min-height: 0;
    padding: 0;
  }
}

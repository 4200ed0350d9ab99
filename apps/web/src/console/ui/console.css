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

/* Inter's tabular figures also widen the hyphen, so names and prose do not use them. */
.tabular {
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

/* The buttons of a header or a StickyBar. */
.actions {
  & > .mantine-ActionIcon-root {
    width: 36px;
    height: 36px;
    border-color: var(--color-border);
    background: var(--color-surface);
    color: var(--color-text);

    &:hover {
      background: var(--color-surface-muted);
    }
  }

  @media (width < 36em) {
    &:has(> .mantine-Button-root),
    & > .mantine-Button-root {
      flex-grow: 1;
    }

    & > .mantine-Button-root {
      padding-inline: 8px;
    }
  }
}

.mantine-Tabs-tab {
  font-weight: 600;

  &[data-active] {
    background: var(--color-text);
    color: var(--color-background);
  }
}

@media (width < 36em) {
  .mantine-Tabs-list {
    width: 100%;
    column-gap: 0;
  }

  .mantine-Tabs-tab {
    flex-grow: 1;
    padding-inline: 6px;
  }
}

/* Without a shadow, only its border separates a dropdown from the card below. */
.mantine-Menu-dropdown,
.mantine-Popover-dropdown {
  border-color: var(--color-border-strong);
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

.mantine-Input-input {
  text-overflow: ellipsis;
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

.roundStrip {
  position: relative;
  display: flex;
  gap: 4px;
  margin: -4px;
  padding: 4px;
  overflow-x: auto;
  scrollbar-width: thin;
}

.round {
  position: relative;
  flex: 1 0 40px;
  max-width: 64px;
  height: 36px;
  border-radius: 10px;
  background: var(--color-surface);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-align: center;

  &[data-complete='true'] {
    background: none;
    color: var(--color-text-muted);
    font-weight: 500;
  }

  &:hover {
    background: var(--color-border);
  }

  &[aria-pressed='true'] {
    background: var(--color-text);
    color: var(--color-surface);
    font-weight: 600;
  }

  &[data-clash='true']::after {
    content: '';
    position: absolute;
    top: 5px;
    right: 5px;
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: var(--color-yellow-card);
  }
}

.pairing {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(36px, auto) minmax(0, 1fr);
  align-items: center;
  gap: 8px;
  text-align: center;
}

.timeline {
  display: grid;
  grid-template-columns: 140px minmax(var(--min-track-width), 1fr);
  align-items: center;
  gap: 8px 12px;
  width: 100%;
  min-width: min-content;
  padding: 12px 16px 16px;
}

.hours,
.track {
  display: grid;
  grid-auto-flow: dense;
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  row-gap: 4px;
}

.track {
  border-radius: 10px;
  background: var(--color-surface-muted);
}

.booking {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 0;
  height: 44px;
  padding: 0 8px;
  border: 1px solid color-mix(in srgb, var(--color-primary) 35%, transparent);
  border-radius: 10px;
  background: var(--color-primary-subtle);

  &[data-clash='true'] {
    border-color: color-mix(in srgb, var(--color-warning) 45%, transparent);
    background: var(--color-warning-subtle);
  }
}

.publishBar {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin-block: -8px;
  padding-block: 12px;
  background: var(--color-background);
}

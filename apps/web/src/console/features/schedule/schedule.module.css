.pairing {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(48px, auto) minmax(0, 1fr);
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
  flex-direction: column;
  justify-content: center;
  min-width: 0;
  height: 48px;
  padding: 0 8px;
  border: 1px solid color-mix(in srgb, var(--color-primary) 35%, transparent);
  border-radius: 10px;
  background: var(--color-primary-subtle);

  &[data-clash='true'] {
    border-color: color-mix(in srgb, var(--color-warning) 45%, transparent);
    background: var(--color-warning-subtle);
  }
}

@media (width < 36em) {
  .timeline {
    grid-template-columns: 96px minmax(var(--min-track-width), 1fr);
  }
}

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

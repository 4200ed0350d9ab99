.links {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  margin: 8px -4px;
  padding: 4px;
  overflow-y: auto;
}

.link,
.menuButton {
  display: flex;
  align-items: center;
  gap: 11px;
  padding: 9px 12px;
  border-radius: var(--mantine-radius-md);

  &:hover {
    background: var(--color-surface-muted);
  }
}

.link {
  color: var(--color-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;

  &[aria-current='page'],
  &[data-parent='true'] {
    background: var(--color-primary-subtle);
    color: var(--color-primary);
    font-weight: 600;
  }
}

.choice {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  padding: 12px;
  border: 1px solid var(--color-border-strong);

  &:hover {
    background: var(--color-surface-muted);
  }

  &[data-checked] {
    border-color: var(--color-primary);
    background: var(--color-primary-subtle);
  }
}

.list {
  margin: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;

  & > li + li {
    border-top: 1px solid var(--color-border);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 16px;
  color: var(--color-text);
  text-decoration: none;
  outline-offset: -3px;

  & > svg {
    flex: none;
  }
}

a.row:hover {
  background: var(--color-surface-muted);
}

.steps {
  display: flex;
  gap: 6px;
  margin: 0 0 12px;
  padding: 0;
  list-style: none;

  & > li {
    flex: 1 1 auto;
  }

  @media (width >= 48em) {
    & > li {
      flex-basis: 0;
    }
  }
}

.step {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  border-top: 5px solid color-mix(in srgb, var(--color-border-strong) 40%, transparent);
  color: var(--color-text-muted);
  font-size: clamp(0.6875rem, 3vw, 0.875rem);
  font-weight: 600;
  text-decoration: none;

  &[data-complete='true'] {
    border-color: var(--color-primary);
    color: var(--color-primary);
  }

  &[aria-current='page'] {
    border-color: var(--color-text);
    color: var(--color-text);
  }

  & > svg {
    width: 1em;
    height: 1em;
  }

  /* Five labels leave no room for their check marks, which screen readers still announce. */
  @media (width < 24em) {
    gap: 0;

    & > svg {
      width: 0;
    }
  }
}

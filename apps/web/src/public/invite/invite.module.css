.team {
  justify-items: center;
  padding-block: 12px;
  text-align: center;
}

.actions {
  max-width: 420px;
  text-align: center;
  text-wrap: balance;
}

.code {
  font-size: 2.75rem;
  letter-spacing: 0.12em;
  user-select: all;
}

.headerSkeleton {
  height: 272px;
  background: var(--color-border);
}

.page {
  max-width: 560px;
  padding-top: 32px;
}

.form > h2 {
  padding: 0;
}

.form label {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.form input {
  min-height: 52px;
  padding-inline: 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: 12px;
  font-size: 1.0625rem;
  font-weight: 400;
  outline-color: var(--color-primary);
}

.form .code {
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 8px;
  text-align: center;
}

.form .destructive {
  background: var(--color-danger);
  color: var(--color-on-danger);
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: rotate 1s linear infinite;
  }
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.form button:disabled:not([aria-busy='true']) {
  background: var(--color-surface-muted);
  color: var(--color-text-muted);
}

.error {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--color-danger-subtle);
  color: var(--color-danger);
  font-weight: 500;
}

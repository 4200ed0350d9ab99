.hero {
  padding-block: clamp(32px, 7vw, 72px);
  background:
    radial-gradient(circle at 88% 50%, transparent 130px, #ffffff1f 131px 134px, transparent 135px),
    linear-gradient(90deg, transparent calc(88% - 2px), #ffffff1f 0 calc(88% + 2px), transparent 0);
  color: var(--color-on-kit);
}

.hero h1 {
  font-size: clamp(2.75rem, 9vw, 4.5rem);
}

.hero p {
  max-width: 34rem;
  font-size: 1.0625rem;
}

.search {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 35rem;
  margin-top: 12px;
  padding-inline: 16px;
  border-radius: 16px;
  background: var(--color-surface);
  color: var(--color-text);
}

.search:focus-within {
  outline: 2px solid var(--color-on-kit);
  outline-offset: 3px;
}

.search input {
  flex: 1;
  min-height: 56px;
  outline: none;
  font-size: 1.0625rem;
}

.search input::placeholder {
  color: var(--color-text-muted);
}

.emblem {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  place-content: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--color-surface-muted);
  color: var(--color-primary);
}

@media (width >= 760px) {
  .aside {
    padding-top: 44px;
  }
}

.header {
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.header nav,
.footer nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
}

.header a,
.footer a,
.footer button {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
}

.brand {
  margin-right: auto;
  font-size: 1.375rem;
}

.header .appLink {
  display: none;
}

@media (width < 600px) {
  .header .appLink {
    display: flex;
  }

  .header .appLink + a {
    display: none;
  }
}

.appOffer {
  margin-bottom: 24px;
  padding: 16px;
}

.footer {
  border-top: 1px solid var(--color-border);
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

.footer button {
  margin-left: auto;
}

.kitHeader {
  padding-block: 20px;
  color: var(--color-on-kit);
}

@media (width >= 760px) {
  .kitHeader {
    padding-block: 32px;
  }
}

.emptyState {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 380px;
  margin-inline: auto;
  padding: 48px 16px;
  text-align: center;
  text-wrap: balance;
}

.emptyState h2 {
  margin-top: 8px;
  font-size: 1.625rem;
}

.emptyState :is(a, button) {
  min-width: 200px;
  margin-top: 8px;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--color-warning-subtle);
  color: var(--color-warning);
  font-size: 0.8125rem;
  font-weight: 500;
}

.headerSkeleton {
  height: 180px;
  background: var(--color-border);
}

.skeleton {
  height: 14px;
  border-radius: 7px;
  background: var(--color-border);
}

.matchRow {
  display: grid;
  grid-template-columns: 1fr 6rem;
  gap: 4px 14px;
  padding: 11px 0 11px 16px;
}

.teamLine {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 26px;
  font-weight: 500;
}

.score {
  flex: none;
  font-size: 1.25rem;
}

.score[data-live='true'] {
  color: var(--color-danger);
}

.matchStatus {
  display: grid;
  grid-area: 1 / 2 / 3;
  place-content: center;
  border-left: 1px solid var(--color-border);
  text-align: center;
}

.unplayed {
  color: var(--color-warning);
  font-size: 0.8125rem;
}

.liveMinute {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--color-danger-subtle);
  color: var(--color-danger);
  font-size: 0.8125rem;
}

.liveMinute::before {
  content: '';
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentColor;
}

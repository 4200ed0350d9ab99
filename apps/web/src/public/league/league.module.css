.header {
  padding-top: 20px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.header h1 {
  margin-bottom: 6px;
}

.seasonLink {
  display: inline-block;
  margin-right: 16px;
  padding-block: 10px;
}

.tabs {
  display: flex;
  max-width: 480px;
  margin-top: 8px;
  overflow-x: auto;
}

.tabs button {
  flex: 1 0 auto;
  min-height: 48px;
  padding-inline: 4px;
  border-bottom: 3px solid transparent;
  color: var(--color-text-muted);
  font-weight: 600;
}

.tabs [aria-current='true'] {
  border-color: var(--color-primary);
  color: var(--color-text);
}

.roundPicker {
  display: flex;
  justify-content: space-between;
}

.roundPicker button {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
}

.roundPicker button:disabled {
  color: var(--color-border-strong);
}

.roundPicker select {
  background: var(--color-surface);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.table :is(th, td) {
  padding: 0 5px;
  font-weight: 400;
}

.table td {
  color: var(--color-text-muted);
  white-space: nowrap;
}

.table thead th {
  height: 40px;
  color: var(--color-text-muted);
  font-size: 0.75rem;
}

.table abbr {
  text-decoration: none;
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.table tr > :first-child {
  padding-left: 12px;
}

.qualifying > :first-child {
  background: linear-gradient(var(--color-primary) 0 0) left / 3px 70% no-repeat;
}

.qualifyingLegend::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 2px;
  background: var(--color-primary);
  content: '';
}

.table .team {
  width: 100%;
  text-align: left;
}

.team a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding-block: 4px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.table [data-column='points'] {
  padding-right: 14px;
}

.table td[data-column='points'] {
  color: var(--color-text);
  font-weight: 600;
}

.tableCard {
  container-type: inline-size;
}

@container (370px <= width < 640px) {
  .table :is(th, td) {
    padding-inline: 7px;
  }
}

@container (width >= 640px) {
  .table :is(th, td) {
    padding-inline: 12px;
  }
}

@container (width < 640px) {
  .table :is([data-column='goalsFor'], [data-column='goalsAgainst'], [data-column='form']) {
    display: none;
  }

  .table {
    font-size: 0.875rem;
  }
}

@container (width < 320px) {
  .table :is([data-column='winCount'], [data-column='drawCount'], [data-column='lossCount']) {
    display: none;
  }
}

.goalCount {
  flex: none;
  font-size: 1.625rem;
}

.position {
  flex: none;
  width: 1.25rem;
  text-align: center;
}

@media (width < 760px) {
  .aside {
    display: none;
  }
}

/* The matches beside it already say "Last updated". */
.aside [role='status'] {
  display: none;
}

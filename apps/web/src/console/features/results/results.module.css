.table {
  container-type: inline-size;
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 10px 8px 10px 16px;

  & + & {
    border-top: 1px solid var(--color-border);
  }
}

.kickoff {
  grid-area: kickoff;
  flex: 1;
  order: -1;
}

.teams {
  grid-area: teams;
  flex-basis: 100%;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--color-surface-muted);
  }
}

.inlineScore {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(54px, auto) minmax(0, 1fr);
  gap: 8px;
  align-items: center;
  min-height: 40px;
  text-align: center;
}

.venue {
  grid-area: venue;
  flex: 1 1 150px;
}

.status {
  grid-area: status;
  order: -1;
  justify-self: end;
  display: flex;
  padding-right: 8px;
}

.actions {
  grid-area: actions;
  margin-left: auto;
}

@container (width >= 680px) {
  .row {
    display: grid;
    grid-template:
      'kickoff teams status'
      'venue teams actions' / 140px minmax(0, 1fr) 232px;
  }
}

@container (width >= 900px) {
  .row {
    grid-template:
      'kickoff teams venue status actions' / 84px minmax(0, 2.2fr) minmax(0, 1fr)
      136px 232px;
    padding-block: 8px;
  }

  /* Without buttons in any row, the team names take their width. */
  .table:not(:has(.actions :global(.mantine-Button-root))) .row {
    grid-template-columns: 84px minmax(0, 2.2fr) minmax(0, 1fr) 136px 36px;
  }

  .status {
    justify-self: start;
  }
}

.identity {
  display: flex;
  align-items: center;
  gap: 16px;
}

.leagueLink {
  display: block;
  padding-block: 6px 10px;
  text-decoration: underline;
  text-underline-offset: 3px;
}

/* Keeps a red or green result visible on a kit of that colour. */
.form {
  display: flex;
  width: fit-content;
  padding: 3px;
  border-radius: 9px;
  background: var(--color-on-kit);
}

.shirtNumber {
  flex: none;
  width: 1.25rem;
  font-size: 1.125rem;
  text-align: center;
}

.count {
  display: flex;
  flex: none;
  align-items: center;
  gap: 3px;
  font-size: 0.8125rem;
}

.suspended {
  color: var(--color-danger);
}

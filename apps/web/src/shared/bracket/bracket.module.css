.scroller {
  container-type: inline-size;
  overflow-x: auto;
}

.bracket {
  --connector-width: 20px;
  --connector: 1.5px solid var(--color-border-strong);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px calc(2 * var(--connector-width));
}

.round {
  display: flex;
  flex-direction: column;
}

.round h2 {
  margin: 0 4px 2px;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.ties {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}

.cell {
  position: relative;
  display: flex;
  align-items: center;
  padding-block: 6px;
}

/* A narrower bracket is a list of rounds. */
@container (width >= 860px) {
  .bracket {
    grid-template-columns: repeat(var(--round-count), minmax(260px, 560px));
  }

  .ties {
    grid-auto-rows: 1fr;
  }

  .thirdPlace {
    grid-column: -2;
  }

  .hasOutgoingLines .cell::after,
  .hasIncomingLines .cell::before {
    position: absolute;
    width: var(--connector-width);
    content: '';
  }

  .hasOutgoingLines .cell::after {
    left: 100%;
    height: 50%;
    border-right: var(--connector);
  }

  .hasOutgoingLines .cell:nth-child(odd)::after {
    top: 50%;
    border-top: var(--connector);
    border-top-right-radius: 10px;
  }

  .hasOutgoingLines .cell:nth-child(even)::after {
    bottom: 50%;
    border-bottom: var(--connector);
    border-bottom-right-radius: 10px;
  }

  .hasIncomingLines .cell::before {
    top: 50%;
    right: 100%;
    border-top: var(--connector);
  }
}

.tie {
  width: 100%;
  overflow: hidden;
  border-radius: 16px;
  background: var(--color-surface);
  color: var(--color-text-muted);
  font-size: 0.75rem;
}

.sides {
  padding: 8px 14px 8px 10px;
}

.side {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
}

.number {
  flex: none;
  min-width: 14px;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.emptyCrest {
  flex: none;
  color: var(--color-border-strong);
}

.name {
  flex: 1;
  min-width: 0;
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.score {
  flex: none;
  min-width: 18px;
  font-size: 1.375rem;
  text-align: right;
}

.side[data-active='true'] :is(.name, .score) {
  color: var(--color-text);
}

.side[data-winner='true'] .name {
  font-weight: 700;
}

.decision {
  padding: 2px 0 2px 22px;
  font-weight: 600;
}

.legs {
  display: flex;
}

.legs > * {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border-top: 1px solid var(--color-border);
  color: inherit;
  line-height: 1.3;
  text-decoration: none;
}

.legs > * + * {
  border-left: 1px solid var(--color-border);
}

.legs a {
  color: var(--color-primary);
  font-weight: 500;
  outline-offset: -2px;
}

.legs a:hover {
  background: var(--color-primary-subtle);
}

.legs b {
  font-weight: 600;
}

.live {
  color: var(--color-danger);
  font-weight: 600;
}

.champion {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 20px;
  border-radius: 16px;
  color: var(--color-on-kit);
  font-weight: 500;
}

.championTitle {
  display: flex;
  align-items: center;
  gap: 6px;
}

.championName {
  font-size: clamp(1.75rem, 5vw, 2.75rem);
  line-height: 1.1;
  overflow-wrap: anywhere;
}

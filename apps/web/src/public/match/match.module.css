.scoreboard {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px 8px;
  max-width: 640px;
  margin-inline: auto;
  text-align: center;
}

.context {
  grid-column: 1 / -1;
  justify-self: center;
  margin-block: -12px -6px;
  padding: 12px;
}

.team,
.center {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 8px;
  font-weight: 600;
}

.team span {
  max-width: 100%;
}

.center {
  max-width: 10rem;
  font-size: 0.8125rem;
}

.score {
  font-size: clamp(2.75rem, 14vw, 4rem);
  letter-spacing: 0.04em;
  line-height: 64px;
  white-space: nowrap;
}

.scorers {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr auto 1fr;
  gap: 16px;
  font-size: 0.8125rem;
  text-align: left;
}

.scorers ul:first-child {
  text-align: right;
}

/* Spanish weekdays are lower case. */
.kickoff::first-letter {
  text-transform: uppercase;
}

.timeline {
  padding: 8px;
}

.period {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  font-weight: 600;
  text-align: center;
}

.period::before,
.period::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--color-border);
}

.event {
  display: grid;
  grid-template: 'home minute away' / 1fr 3.25rem 1fr;
  align-items: center;
  min-height: 54px;
  padding-block: 6px;
}

.minute {
  grid-area: minute;
  color: var(--color-text-muted);
  font-size: 1.125rem;
  text-align: center;
}

.home,
.away {
  display: flex;
  align-items: center;
  gap: 8px;
}

.home {
  grid-area: home;
  flex-direction: row-reverse;
  text-align: right;
}

.away {
  grid-area: away;
}

@media (width < 360px) {
  .team {
    font-size: 0.8125rem;
  }

  .team span {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  /* The minute moves to its team's edge, so that a name has the whole row. */
  .event {
    grid-template: 'minute home' / 3.25rem 1fr;
  }

  .event:has(.away) {
    grid-template: 'away minute' / 1fr 3.25rem;
  }

  .home {
    flex-direction: row;
    text-align: left;
  }

  .away {
    flex-direction: row-reverse;
    text-align: right;
  }

  .score {
    font-size: 2.5rem;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .score,
  .event {
    animation: appear 160ms ease-out;
  }
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 -8px;
  }
}

import { HOUR_MS } from '@league/domain';
import { onTestFinished } from 'vitest';
import { createMatchFixture, scheduleMatch } from '../match-fixtures';
import { OutboxPhone } from './outbox-phone';

/** Two matches of the same teams, two hours apart, on a phone that has loaded its agenda. */
export async function createPhoneFixture(app, leagueOptions?) {
  const match = await createMatchFixture(app, leagueOptions);
  const nextMatch = await scheduleMatch(match.league, match.home, match.away, {
    round: 2,
    kickoffAt: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
  });
  const phone = await OutboxPhone.create(app, match.league.referee);
  onTestFinished(() => phone.close());
  await phone.outbox.loadAgenda();
  return { match, nextMatch, phone };
}

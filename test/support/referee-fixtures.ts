import { createLeagueFixture, createTeamFixture } from './league-fixtures';
import { buildEvent, buildPlayerEvent, scheduleMatch, sendEvents } from './match-fixtures';

export function getInstantInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

/** Kicks off `minuteCount` minutes ago, with `events`. */
export function startMatchEarlier(match, minuteCount, events = []) {
  const kickoff = buildEvent('kickoff', { createdAt: getInstantInMinutes(-minuteCount) });
  return sendEvents(match, [kickoff, ...events]);
}

/** Long names, 30 players and 12–10, in the first half's added time. */
export async function createExtremeMatchFixture(app) {
  const league = await createLeagueFixture(app);
  const players = Object.fromEntries(
    Array.from({ length: 30 }, (_, index) => [index + 1, 'José Fernández de Castillejo']),
  );
  const homeName = 'Club Deportivo Veteranos de San Sebastián de los Reyes';
  const home = await createTeamFixture(league, homeName, players);
  const away = await createTeamFixture(league, 'Asociación Deportiva Villanueva del Pardillo');
  const match = await scheduleMatch(league, home, away);
  const goals = Array.from({ length: 22 }, (_, index) =>
    buildPlayerEvent('goal', index < 10 ? away : home, 9, { minute: 2 * index + 1 }),
  );
  await startMatchEarlier(match, 46, goals);
  return match;
}

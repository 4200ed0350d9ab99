import { getMatchRostersEndpoint } from '@league/api';
import {
  buildEvent,
  buildPlayerEvent,
  confirmMatch,
  scheduleMatch,
  sendEvents,
  submitReport,
} from '../support/match-fixtures';
import { createDatasetLeague } from './dataset-league';

function parseEventRow(row, teams) {
  const type = row.type === 'second_yellow' ? 'yellow' : row.type;
  return buildPlayerEvent(type, teams[row.team], Number(row.shirt_number), {
    period: Number(row.period),
    minute: Number(row.minute),
    addedMinute: Number(row.added_minute),
    shirtNumberIn: row.shirt_number_in ? Number(row.shirt_number_in) : undefined,
  });
}

async function listSuspendedPlayerIds({ id, league }) {
  const { home, away } = await league.referee.api.request(getMatchRostersEndpoint, {
    params: { id },
  });
  return [...home, ...away].filter((player) => player.isSuspended).map(({ playerId }) => playerId);
}

/** Sends each event in its own request, as a referee's phone with signal does. */
async function replayMatch(match, playerEvents) {
  const events = [
    buildEvent('kickoff'),
    ...playerEvents.filter((event) => event.period === 1),
    buildEvent('halftime'),
    buildEvent('second_half'),
    ...playerEvents.filter((event) => event.period === 2),
    buildEvent('fulltime'),
  ];
  for (const event of events) {
    const [{ status, code }] = await sendEvents(match, [event]);
    if (status !== 'accepted') throw new Error(`${status} (${code}): ${JSON.stringify(event)}`);
  }
  await submitReport(match);
  await confirmMatch(match);
}

/** Plays one group as a league. Each match keeps who the referee was warned about at kickoff. */
export async function replayGroup(app, { rules, readRows }, group) {
  const matchRows = readRows('matches.csv').filter((row) => row.group === group);
  const eventRows = readRows('events.csv');
  const { league, teams } = await createDatasetLeague(
    app,
    rules,
    matchRows,
    readRows('squads.csv'),
  );
  const matches = [];
  for (const row of matchRows) {
    const match = await scheduleMatch(league, teams[row.home], teams[row.away], {
      round: Number(row.round),
      kickoffAt: `${row.date}T${row.local_time}:00Z`,
      venue: row.venue,
    });
    matches.push({
      ...match,
      name: row.match,
      warnedPlayerIds: await listSuspendedPlayerIds(match),
    });
    const matchEventRows = eventRows.filter((eventRow) => eventRow.match === row.match);
    await replayMatch(
      match,
      matchEventRows.map((eventRow) => parseEventRow(eventRow, teams)),
    );
  }
  return { league, teams, matches };
}

import { addSanctionEndpoint } from '@league/api';
import { expect, test } from 'vitest';
import { recordEntry } from '../../support/finance-fixtures';
import { addLeagueRole } from '../../support/league-fixtures';
import { CALLER_NAMES } from '../../support/route-table/audiences';
import { createScheduledMatch } from '../../support/route-table/match-states';
import { createRouteFixture, REFEREE_NOTES } from '../../support/route-table/route-fixture';
import { createTestApp } from '../../support/test-app';
import { createEmail, createUserFixture } from '../../support/user-fixtures';
import { listRoutesContaining, readAllRoutes } from './read-routes';

// Nine digits, so that no id contains one by chance.
const AMOUNTS = { home: 731_137_901, away: 731_137_902, referee: 731_137_903, league: 731_137_904 };
const NEW_REFEREE_EMAIL = createEmail();
const ACCOUNT_NAME = 'Nuria Quintanilla';
const SANCTION_REASON = 'Threatened an opponent in the car park.';

const app = await createTestApp();
const league = await createRouteFixture(app);
await addConfidentialData();
const responsesByCallerName = {};
for (const name of CALLER_NAMES) {
  responsesByCallerName[name] = await readAllRoutes(league, league[name]);
}

/** Adds an existing account by its email alone, and gives it a match and a ledger entry. */
async function addNewStaffMember() {
  const email = NEW_REFEREE_EMAIL;
  const { id: refereeId } = await createUserFixture(app, { email, displayName: ACCOUNT_NAME });
  await addLeagueRole(league, { email }, 'organizer');
  await addLeagueRole(league, { email }, 'referee');
  await createScheduledMatch(league, { refereeId });
  await recordEntry(league, 'referee_allowance', 500, { note: 'Travel', refereeId });
}

async function addConfidentialData() {
  const { organizer, referee, home, away } = league;
  const note = 'Agreed in September';
  await recordEntry(league, 'manual_charge', AMOUNTS.home, { note, teamId: home.id });
  await recordEntry(league, 'manual_charge', AMOUNTS.away, { note, teamId: away.id });
  await recordEntry(league, 'referee_allowance', AMOUNTS.referee, { note, refereeId: referee.id });
  await recordEntry(league, 'expense', AMOUNTS.league, { note });
  await addNewStaffMember();
  await organizer.api.request(addSanctionEndpoint, {
    params: { id: home.playerIds[9] },
    body: { matchCount: 2, reason: SANCTION_REASON },
  });
  await app.runDueJobs();
}

/** The callers who find `value` in the response of some route. */
function listRecipients(value) {
  return CALLER_NAMES.filter(
    (name) => listRoutesContaining(responsesByCallerName[name], String(value)).length > 0,
  );
}

test("shows an organizer's email only to organizers", () => {
  expect(listRecipients(league.organizer.email)).toEqual(['organizer']);
});

test("shows a referee's email only to them and to organizers", () => {
  expect(listRecipients(league.referee.email)).toEqual(['referee', 'organizer']);
});

test('shows the email of a referee without a name only to organizers', () => {
  expect(listRecipients(NEW_REFEREE_EMAIL)).toEqual(['organizer']);
});

test('shows nobody the account name of staff who have not acted in the league', () => {
  expect(listRecipients(ACCOUNT_NAME)).toEqual([]);
});

test.each(['follower', 'player', 'captain'])("shows a %s's email only to them", (name) => {
  expect(listRecipients(league[name].email)).toEqual([name]);
});

test("shows the referee's notes only to them and to organizers", () => {
  expect(listRecipients(REFEREE_NOTES)).toEqual(['referee', 'organizer']);
});

test('shows the reason for a sanction only to organizers', () => {
  expect(listRecipients(SANCTION_REASON)).toEqual(['organizer']);
});

test("shows a team's charge only to its captain and to organizers", () => {
  expect(listRecipients(AMOUNTS.home)).toEqual(['captain', 'organizer']);
});

test("hides a team's charge from the captain of another team", () => {
  expect(listRecipients(AMOUNTS.away)).toEqual(['organizer']);
});

test("shows a referee's pay only to them and to organizers", () => {
  expect(listRecipients(AMOUNTS.referee)).toEqual(['referee', 'organizer']);
});

test("shows the league's expenses only to organizers", () => {
  expect(listRecipients(AMOUNTS.league)).toEqual(['organizer']);
});

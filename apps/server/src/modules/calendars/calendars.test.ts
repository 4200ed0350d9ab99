import {
  cancelMatchEndpoint,
  createCalendarFeedEndpoint,
  getPublicCalendarPath,
  revokeCalendarFeedEndpoint,
  rescheduleMatchEndpoint,
} from '@league/api';
import { makeLeaguePrivate } from '@league/test-support/follow-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  createMatchFixture,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { readCalendar } from '@league/test-support/calendar-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function readTeamCalendar(team, language = 'en') {
  return readCalendar(app.baseUrl + getPublicCalendarPath(team.id, language));
}

function createFeed(user, team) {
  return user.api.request(createCalendarFeedEndpoint, { body: { teamId: team?.id } });
}

async function getStatus(path) {
  return (await fetch(app.baseUrl + path)).status;
}

test("lists a public team's match with its time and venue", async () => {
  const match = await createMatchFixture(app, {}, { kickoffAt: '2027-03-21T10:00:00+01:00' });

  const { events } = await readTeamCalendar(match.away);

  expect(events).toMatchObject([
    {
      summary: 'Atlético Ribera v Unión Norte',
      dtstart: '2027-03-21T09:00:00Z',
      dtend: '2027-03-21T10:45:00Z',
      location: 'Campo Municipal 1',
    },
  ]);
});

test('keeps the UID and raises SEQUENCE when a match moves', async () => {
  const match = await createMatchFixture(app);
  const [before] = (await readTeamCalendar(match.home)).events;

  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: '2031-05-04T08:00:00Z' });

  const [after] = (await readTeamCalendar(match.home)).events;
  expect(after).toMatchObject({ uid: before.uid, dtstart: '2031-05-04T08:00:00Z' });
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('keeps a cancelled match with STATUS:CANCELLED', async () => {
  const match = await createMatchFixture(app);

  await changeMatch(match, cancelMatchEndpoint);

  expect((await readTeamCalendar(match.home, 'es')).events).toMatchObject([
    { status: 'CANCELLED', sequence: 1, summary: 'Cancelado: Atlético Ribera – Unión Norte' },
  ]);
});

test.each([
  ['<script>, $&; \\n', '<script>, $&; \\n'],
  ['El Faro\r\nEND:VCALENDAR', 'El Faro END:VCALENDAR'],
])('keeps the team name %j as text', async (name, expectedName) => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, name);
  await scheduleMatch(league, team, await createTeamFixture(league, 'Real Molino'));

  const { events } = await readTeamCalendar(team);

  expect(events).toMatchObject([{ summary: `${expectedName} v Real Molino` }]);
});

test('returns 404 for the public feed of a team in a private league', async () => {
  const match = await createMatchFixture(app, { isPublic: false });

  expect(await getStatus(getPublicCalendarPath(match.home.id, 'en'))).toBe(404);
});

test("serves a private team's matches at a member's secret URL", async () => {
  const match = await createMatchFixture(app, { isPublic: false });
  const member = await createMemberFixture(app, match.league, match.home);

  const feed = await createFeed(member, match.home);

  expect(await readCalendar(app.baseUrl + feed.path)).toMatchObject({
    name: 'Atlético Ribera',
    events: [{ uid: match.id }],
  });
});

test("lists a referee's matches from all their leagues", async () => {
  const match = await createMatchFixture(app);
  const { referee } = match.league;
  const otherMatch = await createMatchFixture(app, { referee, isPublic: false });

  const feed = await createFeed(referee);

  const { events } = await readCalendar(app.baseUrl + feed.path);
  expect(events).toMatchObject([{ uid: match.id }, { uid: otherMatch.id }]);
});

test('returns the same secret URL to concurrent requests', async () => {
  const { referee } = await createLeagueFixture(app);

  const [first, second] = await Promise.all([createFeed(referee), createFeed(referee)]);

  expect(first).toEqual(second);
});

test('returns 404 for a revoked secret', async () => {
  const { referee } = await createLeagueFixture(app);
  const feed = await createFeed(referee);

  await referee.api.request(revokeCalendarFeedEndpoint, { params: { id: feed.id } });

  expect(await getStatus(feed.path)).toBe(404);
});

test('ignores a revocation by another user', async () => {
  const { referee, organizer } = await createLeagueFixture(app);
  const feed = await createFeed(referee);

  await organizer.api.request(revokeCalendarFeedEndpoint, { params: { id: feed.id } });

  expect(await getStatus(feed.path)).toBe(200);
});

test('returns 404 for a secret whose owner has lost access to the league', async () => {
  const match = await createMatchFixture(app);
  const feed = await createFeed(await createUserFixture(app), match.home);

  await makeLeaguePrivate(app, match.league);

  expect(await getStatus(feed.path)).toBe(404);
});

import {
  getAgendaEndpoint,
  getRefereeMatchEndpoint,
  listRefereedMatchesEndpoint,
  postponeMatchEndpoint,
  reopenMatchEndpoint,
  setMatchRefereeEndpoint,
} from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  scheduleMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

function getKickoffInDays(dayCount) {
  return { kickoffAt: new Date(Date.now() + dayCount * 86_400_000).toISOString() };
}

function scheduleRematch({ league, home, away }, dayCount) {
  return scheduleMatch(league, home, away, { round: 2, ...getKickoffInDays(dayCount) });
}

function getAgenda({ league }) {
  return league.referee.api.request(getAgendaEndpoint, {});
}

function listIds(matches) {
  return matches.map((match) => match.id);
}

describe('GET /me/agenda', () => {
  test("lists the caller's matches of every league by kickoff", async () => {
    const later = await createMatchFixture(app, {}, getKickoffInDays(2));
    const { referee } = later.league;
    const earlier = await createMatchFixture(app, { referee }, getKickoffInDays(1));

    expect(listIds((await getAgenda(later)).matches)).toEqual([earlier.id, later.id]);
  });

  test('marks a player as suspended by a match that is not confirmed yet', async () => {
    const match = await createMatchFixture(app);
    await scheduleRematch(match, 1);
    await finishMatch(match, [buildPlayerEvent('red', match.home, 4)]);

    const { matches } = await getAgenda(match);

    expect(matches[1].rosters.home[0]).toMatchObject({ shirtNumber: 4, isSuspended: true });
  });

  test('lists a reopened match with the reason and the earlier notes', async () => {
    const match = await createMatchFixture(app, {}, getKickoffInDays(-30));
    await finishMatch(match);
    await submitReport(match, { notes: 'No incidents' });
    await changeMatch(match, reopenMatchEndpoint, { reason: 'A goal is missing' });

    expect((await getAgenda(match)).matches).toMatchObject([
      { report: { notes: 'No incidents', reopenReason: 'A goal is missing' } },
    ]);
  });

  test('lists a postponed match only until the day after its kickoff', async () => {
    const pastMatch = await createMatchFixture(app, {}, getKickoffInDays(-2));
    const futureMatch = await scheduleRematch(pastMatch, 2);
    await changeMatch(pastMatch, postponeMatchEndpoint);
    await changeMatch(futureMatch, postponeMatchEndpoint);

    expect(listIds((await getAgenda(pastMatch)).matches)).toEqual([futureMatch.id]);
  });

  test('returns matches beyond the nearest 20 as summaries', async () => {
    const distantMatch = await createMatchFixture(app, {}, getKickoffInDays(100));
    for (let day = 1; day <= 20; day++) await scheduleRematch(distantMatch, day);

    expect(listIds((await getAgenda(distantMatch)).distantMatches)).toEqual([distantMatch.id]);
  });
});

describe('GET /me/refereed-matches', () => {
  test('pages through reported matches, latest first', async () => {
    const upcomingMatch = await createMatchFixture(app);
    const pastMatches = [];
    for (let day = 1; day <= 31; day++) {
      pastMatches.push(await scheduleRematch(upcomingMatch, -day));
      await submitReport(pastMatches.at(-1), { outcome: 'home_walkover' });
    }
    const { api } = upcomingMatch.league.referee;

    const firstPage = await api.request(listRefereedMatchesEndpoint, {});
    const query = { cursor: firstPage.nextCursor };
    const secondPage = await api.request(listRefereedMatchesEndpoint, { query });

    expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(listIds(pastMatches));
  });
});

describe('GET /matches/:id/referee-view', () => {
  test('answers a former referee', async () => {
    const match = await createMatchFixture(app);
    await changeMatch(match, setMatchRefereeEndpoint, { refereeId: null });

    const request = match.league.referee.api.request(getRefereeMatchEndpoint, { params: match });

    await expect(request).resolves.toMatchObject({ id: match.id, referee: null });
  });

  test('returns 403 when the caller never was the referee', async () => {
    const match = await createMatchFixture(app);

    const request = match.league.organizer.api.request(getRefereeMatchEndpoint, { params: match });

    await expect(request).rejects.toMatchObject({ status: 403 });
  });
});

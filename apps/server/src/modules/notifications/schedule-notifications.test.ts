import {
  assignRefereesEndpoint,
  cancelMatchEndpoint,
  postponeMatchEndpoint,
  reopenMatchEndpoint,
  rescheduleMatchEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import { createCupFixture, listRoundMatches } from '@league/test-support/knockout-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  changeMatch,
  confirmMatch,
  createMatchFixture,
  enterAndConfirmResult,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import {
  createFollowedMatchFixture,
  createFollowerFixture,
  listNotifications,
  listNotificationTypes,
} from '@league/test-support/notification-fixtures';
import {
  createLeagueWithTeams,
  publishSchedule,
  requestAsOrganizer,
} from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { enqueueKickoffRemindersJob } from './causes/kickoff-reminders';

const app = await createTestApp();

describe('single changes', () => {
  test.each([
    { endpoint: postponeMatchEndpoint, expectedType: 'match_postponed' },
    { endpoint: cancelMatchEndpoint, expectedType: 'match_cancelled' },
  ])('announces $expectedType', async ({ endpoint, expectedType }) => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await changeMatch(match, endpoint);

    expect(await listNotificationTypes(app, follower)).toEqual([expectedType]);
  });

  test("gives a moved match's new and old kickoff in the league's time zone", async () => {
    const match = await createMatchFixture(app, {}, { kickoffAt: '2040-01-08T11:00:00Z' });
    const follower = await createFollowerFixture(app, match.home);

    await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: '2040-01-15T09:30:00Z' });

    expect(await listNotifications(app, follower)).toMatchObject([
      {
        text: 'Atlético Ribera v Unión Norte\nSun 15 Jan 10:30 · Campo Municipal 1 · Was Sun 8 Jan 12:00',
      },
    ]);
  });

  test('tells a referee of an assignment', async () => {
    const { league } = await createMatchFixture(app);

    expect(await listNotificationTypes(app, league.referee)).toEqual(['referee_assigned']);
  });
});

describe('knockout matches', () => {
  /** A has beaten D, and B has beaten C. The user follows A since its own result. */
  async function playSemiFinals() {
    const { league } = await createCupFixture(app, ['A', 'B', 'C', 'D']);
    const [firstMatch, secondMatch] = await listRoundMatches(league, 1);
    await enterAndConfirmResult(firstMatch, 1, 0);
    await app.runDueJobs();
    const follower = await createFollowerFixture(app, firstMatch.homeTeam);
    await enterAndConfirmResult(secondMatch, 1, 0);
    return { league, secondMatch, follower };
  }

  test('names the round and the opponent that a team has reached', async () => {
    const { follower } = await playSemiFinals();

    expect(await listNotifications(app, follower)).toMatchObject([
      { title: 'Coming up: Final', text: expect.stringMatching(/^A v B\n.*La Estación$/) },
    ]);
  });

  test('does not call the final moved when a semi-final is confirmed again', async () => {
    const { secondMatch, follower } = await playSemiFinals();
    await changeMatch(secondMatch, reopenMatchEndpoint);

    await confirmMatch(secondMatch);

    const expectedTypes = ['knockout_match_set', 'knockout_match_set'];
    expect(await listNotificationTypes(app, follower)).toEqual(expectedTypes);
  });

  test('sends nothing about a postponed final when a semi-final is confirmed again', async () => {
    const { league, secondMatch, follower } = await playSemiFinals();
    const [final] = await listRoundMatches(league, 2);
    await changeMatch(final, postponeMatchEndpoint);
    await changeMatch(secondMatch, reopenMatchEndpoint);

    await confirmMatch(secondMatch);

    const expectedTypes = ['match_postponed', 'knockout_match_set'];
    expect(await listNotificationTypes(app, follower)).toEqual(expectedTypes);
  });
});

describe('bulk changes', () => {
  async function withdrawTeamWithThreeMatches(results) {
    const { match, follower } = await createFollowedMatchFixture(app);
    const { league, home, away } = match;
    const opponentFollower = await createFollowerFixture(app, away);
    const thirdTeam = await createTeamFixture(league, 'El Faro');
    for (const round of [2, 3]) await scheduleMatch(league, home, thirdTeam, { round });
    await league.organizer.api.request(withdrawTeamEndpoint, {
      params: { id: home.id },
      body: { results, reason: 'Left the league' },
    });
    return { follower, opponentFollower };
  }

  test.each(['annul', 'keep'])('summarises a withdrawal with results: %s', async (results) => {
    const { follower } = await withdrawTeamWithThreeMatches(results);

    expect(await listNotificationTypes(app, follower)).toEqual(['schedule_changed']);
  });

  test('names the match to a user for whom only one changed', async () => {
    const { opponentFollower } = await withdrawTeamWithThreeMatches('annul');

    expect(await listNotificationTypes(app, opponentFollower)).toEqual(['match_cancelled']);
  });

  test('summarises a published season', async () => {
    const league = await createLeagueWithTeams(app, 4);
    const follower = await createFollowerFixture(app, league.teams[0]);

    await publishSchedule(league);

    expect(await listNotificationTypes(app, follower)).toEqual(['schedule_changed']);
  });

  // 12 teams play 66 matches, which is past the limit for saving them one by one.
  test.each([4, 12])("summarises a referee's assignments among %i teams", async (teamCount) => {
    const league = await createLeagueWithTeams(app, teamCount);
    const slots = [1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      time: '20:00',
      venue: 'Campo 1',
    }));
    await publishSchedule(league, { slots });

    await requestAsOrganizer(league, assignRefereesEndpoint, { body: {} });

    expect(await listNotificationTypes(app, league.referee)).toEqual(['assignments_changed']);
  });
});

describe('kickoff reminders', () => {
  function moveKickoff(match, leadMinutes) {
    const kickoffAt = dayjs().add(leadMinutes, 'minute').toISOString();
    return changeMatch(match, rescheduleMatchEndpoint, { kickoffAt });
  }

  async function countReminders(follower) {
    return (await listNotificationTypes(app, follower)).filter((type) => type === 'kickoff').length;
  }

  const runReminderJob = () => enqueueKickoffRemindersJob.run(app.context, {});

  test.each([
    { leadMinutes: 70, expectedCount: 0 },
    { leadMinutes: 59, expectedCount: 1 },
  ])(
    'sends $expectedCount in two runs $leadMinutes minutes before',
    async ({ leadMinutes, expectedCount }) => {
      const { match, follower } = await createFollowedMatchFixture(app);
      await moveKickoff(match, leadMinutes);

      await Promise.all([runReminderJob(), runReminderJob()]);

      expect(await countReminders(follower)).toBe(expectedCount);
    },
  );

  test('reminds again of a new kickoff time', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await moveKickoff(match, 30);
    await runReminderJob();
    await moveKickoff(match, 50);

    await runReminderJob();

    expect(await countReminders(follower)).toBe(2);
  });

  test('does not remind of a postponed match', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await moveKickoff(match, 30);
    await changeMatch(match, postponeMatchEndpoint);

    await runReminderJob();

    expect(await countReminders(follower)).toBe(0);
  });
});

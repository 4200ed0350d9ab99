import {
  addSanctionEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  remindRefereeEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import { followTeam } from '@league/test-support/follow-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import {
  buildEvent,
  buildPlayerEvent,
  changeMatch,
  confirmMatch,
  createMatchFixture,
  finishMatch,
  playAndConfirmMatch,
  sendEvents,
  startMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import {
  createFollowedMatchFixture,
  listNotifications,
  listNotificationTypes,
  scoreOpeningGoal,
} from '@league/test-support/notification-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { describe, expect, test } from 'vitest';

const app = await createTestApp();

describe('goals', () => {
  test('names the score, the scorer and the minute', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await scoreOpeningGoal(match);

    expect(await listNotifications(app, follower)).toMatchObject([
      {
        type: 'goal',
        matchId: match.id,
        title: 'Goal for Atlético Ribera',
        text: 'Atlético Ribera 1–0 Unión Norte\nDiego Salas 10′',
      },
    ]);
  });

  test('credits an own goal to the opponent', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await scoreOpeningGoal(match, { type: 'own_goal' });

    expect(await listNotifications(app, follower)).toMatchObject([
      { title: 'Goal for Unión Norte' },
    ]);
  });

  test('notifies once of a goal that is sent twice', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await sendEvents(match, [await scoreOpeningGoal(match)]);

    expect(await listNotificationTypes(app, follower)).toEqual(['goal']);
  });

  test('notifies a follower of both teams once', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await followTeam(follower, match.away);

    await scoreOpeningGoal(match);

    expect(await listNotificationTypes(app, follower)).toEqual(['goal']);
  });

  test('does not announce a retroactive goal', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await scoreOpeningGoal(match, { isRetroactive: true });

    expect(await listNotifications(app, follower)).toEqual([]);
  });

  test('corrects a deleted goal', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const goal = await scoreOpeningGoal(match);

    await sendEvents(match, [{ ...goal, deleted: true }]);

    expect(await listNotifications(app, follower)).toMatchObject([
      { type: 'goal_removed', text: expect.stringContaining('0–0') },
      { type: 'goal' },
    ]);
  });

  test('rewrites the announcement when the scorer is edited', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const goal = await scoreOpeningGoal(match);

    await sendEvents(match, [{ ...goal, deleted: true }, buildPlayerEvent('goal', match.home, 7)]);

    expect(await listNotifications(app, follower)).toMatchObject([
      { type: 'goal', text: expect.stringContaining('Hugo Nieto') },
    ]);
  });
});

describe('results', () => {
  test('announces a result once through End, the report and the confirmation', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);

    await playAndConfirmMatch(match);

    expect(await listNotificationTypes(app, follower)).toEqual(['result']);
  });

  test('announces a result once when End is undone and repeated', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const fulltime = buildEvent('fulltime');
    await startMatch(match, [buildEvent('halftime'), buildEvent('second_half'), fulltime]);
    await sendEvents(match, [{ ...fulltime, deleted: true }]);

    await sendEvents(match, [buildEvent('fulltime')]);

    expect(await listNotificationTypes(app, follower)).toEqual(['result']);
  });

  test('announces an entered walkover', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    const result = { homeScore: 0, awayScore: 0, outcome: 'home_walkover' };

    await changeMatch(match, enterResultEndpoint, result);

    expect(await listNotifications(app, follower)).toMatchObject([
      { type: 'result', text: 'Atlético Ribera 3–0 Unión Norte\nWalkover' },
    ]);
  });

  test('corrects a changed result', async () => {
    const { match, follower } = await createFollowedMatchFixture(app);
    await finishMatch(match);

    await changeMatch(match, overrideScoreEndpoint, { homeScore: 2, awayScore: 1 });

    expect(await listNotificationTypes(app, follower)).toEqual(['result_corrected', 'result']);
  });
});

describe('players', () => {
  async function createClaimedPlayer() {
    const match = await createMatchFixture(app);
    const playerId = match.home.playerIds[9];
    return {
      match,
      player: await createMemberFixture(app, match.league, match.home, { playerId }),
    };
  }

  test('announces a sanction once when its match is confirmed twice', async () => {
    const { match, player } = await createClaimedPlayer();
    await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);

    await changeMatch(match, reopenMatchEndpoint);
    await confirmMatch(match);

    expect(await listNotificationTypes(app, player)).toEqual(['sanction', 'result']);
  });

  test('announces a manual sanction', async () => {
    const { match, player } = await createClaimedPlayer();

    await match.league.organizer.api.request(addSanctionEndpoint, {
      params: { id: player.playerId },
      body: { matchCount: 3, reason: 'Committee decision' },
    });

    expect(await listNotifications(app, player)).toMatchObject([
      { title: 'You are suspended for 3 matches', path: `/players/${player.playerId}` },
    ]);
  });

  test('tells the captain of a claimed player', async () => {
    const { league, home } = await createMatchFixture(app);
    const captain = await createMemberFixture(app, league, home, { isCaptain: true });

    await createMemberFixture(app, league, home, { playerId: home.playerIds[9] });

    expect(await listNotifications(app, captain)).toMatchObject([
      { title: 'Diego Salas has joined' },
    ]);
  });
});

describe('staff', () => {
  test('tells the organizer of a submitted report', async () => {
    const match = await createMatchFixture(app);
    await finishMatch(match);

    await submitReport(match);

    expect(await listNotifications(app, match.league.organizer)).toMatchObject([
      { type: 'report_submitted', path: `/matches/${match.id}/review` },
    ]);
  });

  test('tells the organizer of a conflict', async () => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match);

    await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

    expect(await listNotificationTypes(app, match.league.organizer)).toContain('conflict');
  });

  test('tells the referee of a reopened report', async () => {
    const match = await createMatchFixture(app);
    await playAndConfirmMatch(match);

    await changeMatch(match, reopenMatchEndpoint);

    expect(await listNotificationTypes(app, match.league.referee)).toContain('report_reopened');
  });

  test('passes a reminder to the referee', async () => {
    const { id, league } = await createMatchFixture(app);

    await league.organizer.api.request(remindRefereeEndpoint, { params: { id } });

    expect(await listNotificationTypes(app, league.referee)).toContain('report_reminder');
  });
});

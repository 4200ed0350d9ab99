import { randomUUID } from 'node:crypto';
import * as api from '@league/api';
import { LIMITS } from '@league/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createComment, createPost } from '../../support/community-fixtures';
import { buildImage, createImageFile } from '../../support/image-fixtures';
import { createLeagueFixture } from '../../support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  sendEvents,
  startMatch,
  submitReport,
} from '../../support/match-fixtures';
import { createDeployment } from '../../support/production-server';
import { requestAsOrganizer } from '../../support/schedule-fixtures';
import {
  createAnonymousClient,
  createEmail,
  createUserFixture,
  requestSignInCode,
} from '../../support/user-fixtures';

// A refusal that first builds the oversized value ends the process, and every later test fails.
const HEAP_LIMIT_ARGUMENT = '--max-old-space-size=192';
const IMPORT_DEFAULTS = { roundRule: 'team_repeat', firstDate: '2047-03-03', time: '10:00' };

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer({}, [HEAP_LIMIT_ARGUMENT]);
const match = await createMatchFixture(server);
const { league, home } = match;

function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function buildGoals(count) {
  return buildList(count, () => buildPlayerEvent('goal', home, 9));
}

function buildRosterRows(count) {
  return buildList(count, (index) => ({ teamName: 'Racing Sur', displayName: `Player ${index}` }));
}

function uploadPhoto(file) {
  const params = { id: home.playerIds[9] };
  return league.organizer.api.request(api.uploadPlayerPhotoEndpoint, { params, file });
}

function matchInvalidField(fieldName) {
  return { code: 'invalid_input', message: expect.stringContaining(fieldName) };
}

describe('a JSON body', () => {
  test('is refused above 1 MB', async () => {
    const body = { name: 'x'.repeat(LIMITS.jsonBodyBytes) };

    const request = requestAsOrganizer(league, api.createTeamEndpoint, { body });

    await expect(request).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test('of an import is refused above 5 MB', async () => {
    const body = { rows: ['x'.repeat(LIMITS.importBodyBytes)] };

    const request = requestAsOrganizer(league, api.previewRosterImportEndpoint, { body });

    await expect(request).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test.each([10_000, 1_000_000])('with %i invalid rows gets a short message', async (rowCount) => {
    const body = { rows: buildList(rowCount, () => ({})), defaults: IMPORT_DEFAULTS };

    const request = requestAsOrganizer(league, api.previewMatchImportEndpoint, { body });

    await expect(request).rejects.toMatchObject(matchInvalidField('rows'));
    await expect(request).rejects.toSatisfy(({ message }) => message.length <= 1000);
  });

  test('with arrays nested 400,000 deep has that event rejected', async () => {
    const event = '['.repeat(400_000) + ']'.repeat(400_000);

    const response = await fetch(`${server.baseUrl}/api/events/batch`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${league.referee.tokens.accessToken}`,
        'content-type': 'application/json',
      },
      body: `{"matchId":"${match.id}","sentAt":"2047-03-03T10:00:00Z","events":[${event}]}`,
    });

    expect(await response.json()).toMatchObject({ results: [{ status: 'rejected' }] });
  });
});

describe('an image', () => {
  test('is refused above 5 MB', async () => {
    const file = new Blob([await createImageFile(), new Uint8Array(LIMITS.imageBytes)]);

    await expect(uploadPhoto(file)).rejects.toMatchObject({ code: 'image_too_large' });
  });

  test('is refused above 50 megapixels in a small file', async () => {
    const file = await createImageFile(buildImage({ width: 7100, height: 7100 }).jpeg());

    await expect(uploadPhoto(file)).rejects.toMatchObject({
      code: 'image_too_large',
      message: expect.stringContaining('7100x7100'),
    });
  });

  test('is refused in another format than JPEG or PNG', async () => {
    const file = await createImageFile(buildImage().webp());

    await expect(uploadPhoto(file)).rejects.toMatchObject({ code: 'image_invalid' });
  });
});

describe('a match', () => {
  test('refuses a batch of 201 events', async () => {
    const request = sendEvents(match, buildGoals(LIMITS.eventsPerBatch + 1));

    await expect(request).rejects.toMatchObject(matchInvalidField('events'));
  });

  test('rejects its 1,001st event', async () => {
    await startMatch(match, buildGoals(LIMITS.eventsPerBatch - 1));
    await Promise.all(buildList(4, () => sendEvents(match, buildGoals(LIMITS.eventsPerBatch))));

    const results = await sendEvents(match, buildGoals(1));

    expect(results).toMatchObject([{ status: 'rejected', code: 'too_many_events' }]);
  });

  test('refuses report notes above 2,000 characters', async () => {
    const request = submitReport(match, { notes: 'x'.repeat(LIMITS.reportNotesLength + 1) });

    await expect(request).rejects.toMatchObject(matchInvalidField('notes'));
  });
});

describe('a league', () => {
  test('refuses its 129th team', async () => {
    const fullLeague = await createLeagueFixture(server, league);
    const names = buildList(LIMITS.teamsPerLeague, () => randomUUID());
    await requestAsOrganizer(fullLeague, api.createTeamsEndpoint, { body: { names } });

    const request = requestAsOrganizer(fullLeague, api.createTeamEndpoint, {
      body: { name: 'Racing Sur' },
    });

    await expect(request).rejects.toMatchObject({ code: 'too_many_teams' });
  });

  test("refuses a team's 100th player", async () => {
    const body = { rows: buildRosterRows(LIMITS.shirtNumber + 1), reason: 'Squad list' };

    const request = requestAsOrganizer(league, api.importRosterEndpoint, { body });

    await expect(request).rejects.toMatchObject({ code: 'import_row_rejected' });
  });

  test('refuses an import of 10,001 rows', async () => {
    const body = { rows: buildRosterRows(LIMITS.spreadsheetRows + 1) };

    const request = requestAsOrganizer(league, api.previewRosterImportEndpoint, { body });

    await expect(request).rejects.toMatchObject(matchInvalidField('rows'));
  });
});

describe('the community', () => {
  test('refuses a post above 1,000 characters', async () => {
    const request = createPost(league.organizer, league, {
      body: 'a'.repeat(LIMITS.postLength + 1),
    });

    await expect(request).rejects.toMatchObject(matchInvalidField('body'));
  });

  test('refuses a comment above 500 characters', async () => {
    const post = await createPost(league.organizer, league);

    const request = createComment(league.organizer, post, {
      body: 'a'.repeat(LIMITS.commentLength + 1),
    });

    await expect(request).rejects.toMatchObject(matchInvalidField('body'));
  });
});

describe('guessing', () => {
  const anonymous = createAnonymousClient(server);

  test('locks a sign-in code after 5 wrong attempts', async () => {
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    const body = { email, code: code === '000000' ? '111111' : '000000' };
    await Promise.allSettled(
      buildList(LIMITS.signInAttemptsPerCode, () =>
        anonymous.request(api.signInEndpoint, { body }),
      ),
    );

    const request = anonymous.request(api.signInEndpoint, { body: { email, code } });

    await expect(request).rejects.toMatchObject({ code: 'code_locked' });
  });

  test('gets no 6th sign-in code in an hour', async () => {
    const email = createEmail();
    await Promise.all(buildList(LIMITS.signInCodesPerHour, () => requestSignInCode(server, email)));

    await expect(requestSignInCode(server, email)).rejects.toMatchObject({
      code: 'too_many_codes',
    });
  });

  test('gets no answer for a 21st unknown invite code', async () => {
    const user = await createUserFixture(server);
    const previewInvite = () =>
      user.api.request(api.previewInviteEndpoint, { params: { code: 'ZZZZZZZZ' } });
    await Promise.allSettled(buildList(LIMITS.unknownInviteCodesPerHour, previewInvite));

    await expect(previewInvite()).rejects.toMatchObject({ code: 'too_many_unknown_invites' });
  });
});

test('signs in 100 people from one address at once', async () => {
  const users = await Promise.all(buildList(100, () => createUserFixture(server)));

  expect(users).toHaveLength(100);
});

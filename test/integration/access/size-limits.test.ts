import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';
import * as api from '@league/api';
import { LIMITS } from '@league/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createComment, createPost } from '../../support/community-fixtures';
import { buildImage, createImageFile } from '../../support/image-fixtures';
import { createInvite } from '../../support/invite-fixtures';
import { createLeagueFixture } from '../../support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  sendEvents,
  startMatch,
  submitReport,
} from '../../support/match-fixtures';
import { getPeakMemoryMegabytes, PROBE_ARGUMENTS } from '../../support/process-usage';
import { createDeployment } from '../../support/production-server';
import { requestAsOrganizer } from '../../support/schedule-fixtures';

const MAX_MEMORY_MEGABYTES = 500;
// Without a heap limit, V8 keeps more garbage on a machine with more memory.
const HEAP_LIMIT_ARGUMENT = '--max-old-space-size=192';
const IMPORT_DEFAULTS = { roundRule: 'team_repeat', firstDate: '2047-03-03', time: '10:00' };

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer({}, [HEAP_LIMIT_ARGUMENT, ...PROBE_ARGUMENTS]);
const match = await createMatchFixture(server);
const { league, home } = match;

// The peak never falls, so the first test that fails here is the cause.
afterEach(async () => {
  expect(await getPeakMemoryMegabytes(server.child)).toBeLessThan(MAX_MEMORY_MEGABYTES);
});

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

/** A progressive image is decoded whole, at 3 bytes a pixel or more, however small its file is. */
function createProgressiveImage(size) {
  const image = buildImage({ width: size, height: size }).removeAlpha();
  return createImageFile(image.png({ progressive: true, compressionLevel: 1 }));
}

/** Sends as many bytes as the memory limit between `prefix` and `suffix`, in chunks. */
async function streamOversizedBody(method, path, contentType, [prefix, suffix]) {
  const chunks = [prefix, ...Array(MAX_MEMORY_MEGABYTES).fill(Buffer.alloc(1024 * 1024)), suffix];
  const authorization = `Bearer ${league.organizer.tokens.accessToken}`;
  const request = http.request(`${server.baseUrl}/api${path}`, {
    method,
    headers: { authorization, 'content-type': contentType },
  });
  // The server may answer before the whole body is sent.
  pipeline(chunks, request, () => undefined);
  const [response] = await once(request, 'response');
  return json(response).finally(() => request.destroy());
}

function matchInvalidField(fieldName) {
  return { code: 'invalid_input', message: expect.stringContaining(fieldName) };
}

describe('an image', () => {
  test('is refused above 5 MB', async () => {
    const file = new Blob([await createImageFile(), new Uint8Array(LIMITS.imageBytes)]);

    await expect(uploadPhoto(file)).rejects.toMatchObject({ code: 'image_too_large' });
  });

  test('is refused above 5 MB without a Content-Length', async () => {
    const response = await streamOversizedBody(
      'PUT',
      `/players/${home.playerIds[9]}/photo`,
      'multipart/form-data; boundary=file-boundary',
      [
        '--file-boundary\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n',
        '\r\n--file-boundary--\r\n',
      ],
    );

    expect(response).toMatchObject({ code: 'image_too_large' });
  });

  test('is refused above 50 megapixels in a small file', async () => {
    const file = await createProgressiveImage(7100);

    await expect(uploadPhoto(file)).rejects.toMatchObject({
      code: 'image_too_large',
      message: expect.stringContaining('7100x7100'),
    });
  });

  test('of 49 megapixels is accepted from four requests at once', async () => {
    const file = await createProgressiveImage(7000);

    const responses = await Promise.all(buildList(4, () => uploadPhoto(file)));

    expect(responses).toEqual(buildList(4, () => ({ photoUrl: expect.any(String) })));
  });

  test('is refused in another format than JPEG or PNG', async () => {
    const file = await createImageFile(buildImage().webp());

    await expect(uploadPhoto(file)).rejects.toMatchObject({ code: 'image_invalid' });
  });
});

describe('a JSON body', () => {
  test('is refused above 1 MB', async () => {
    const body = { name: 'x'.repeat(LIMITS.jsonBodyBytes) };

    const request = requestAsOrganizer(league, api.createTeamEndpoint, { body });

    await expect(request).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test('is refused above 1 MB without a Content-Length', async () => {
    const response = await streamOversizedBody('POST', '/leagues', 'application/json', ['{', '}']);

    expect(response).toMatchObject({ code: 'payload_too_large' });
  });

  test('is refused without closing the connection of a client that is still sending', async () => {
    const response = await fetch(`${server.baseUrl}/api/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: Buffer.alloc(20 * LIMITS.jsonBodyBytes),
    });

    expect(await response.json()).toMatchObject({ code: 'payload_too_large' });
    expect(response.headers.get('connection')).not.toBe('close');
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

  test.each([
    ['minute', LIMITS.minute + 1],
    ['shirtNumber', LIMITS.shirtNumber + 1],
  ])('rejects an event with %s %i', async (fieldName, value) => {
    const goal = buildPlayerEvent('goal', home, 9, { [fieldName]: value });

    expect(await sendEvents(match, [goal])).toMatchObject([matchInvalidField(fieldName)]);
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

  test('refuses an invite with 31 uses', async () => {
    const request = createInvite(league, home, { maxUses: LIMITS.inviteUses + 1 });

    await expect(request).rejects.toMatchObject(matchInvalidField('maxUses'));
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

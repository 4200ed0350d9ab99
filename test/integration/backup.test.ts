import { execFileSync, spawnSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import {
  getPlayerCardEndpoint,
  updatePricesEndpoint,
  uploadPlayerPhotoEndpoint,
} from '@league/api';
import { expect, onTestFinished, test } from 'vitest';
import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
} from '../support/match-fixtures';
import { createImageFile } from '../support/image-fixtures';
import { createDeployment } from '../support/production-server';

const hasPostgresTools = !spawnSync('pg_dump', ['--version']).error;

function readResponses(server, user, paths) {
  const headers = { authorization: `Bearer ${user.tokens.accessToken}` };
  return Promise.all(
    paths.map(async (path) => {
      const response = await fetch(server.baseUrl + path, { headers });
      return { path, isOk: response.ok, body: await response.text() };
    }),
  );
}

test.runIf(hasPostgresTools)(
  'a restored dump and media directory give the same answers',
  async () => {
    const [original, restored] = await Promise.all([createDeployment(), createDeployment()]);
    onTestFinished(() => Promise.all([original.close(), restored.close()]));
    const server = await original.startServer();
    const match = await createMatchFixture(server);
    const { organizer, id: leagueId } = match.league;
    const player = { params: { id: match.home.playerIds[9] } };
    await organizer.api.request(uploadPlayerPhotoEndpoint, {
      ...player,
      file: await createImageFile(),
    });
    await organizer.api.request(updatePricesEndpoint, {
      params: { id: leagueId },
      body: { redCardFineMinorUnits: 500 },
    });
    await playAndConfirmMatch(match, [
      buildPlayerEvent('goal', match.home, 9),
      buildPlayerEvent('red', match.home, 9),
    ]);
    const { photoUrl } = await organizer.api.request(getPlayerCardEndpoint, player);
    const paths = [
      `/api/matches/${match.id}`,
      `/api/leagues/${leagueId}/standings`,
      `/api/players/${player.params.id}`,
      `/api/teams/${match.home.id}/balance`,
      '/api/leagues',
      photoUrl,
    ];
    const expectedResponses = (await readResponses(server, organizer, paths)).map((response) => ({
      ...response,
      isOk: true,
    }));

    const dump = execFileSync('pg_dump', ['--format=custom', original.environment.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', restored.environment.DATABASE_URL], {
      input: dump,
    });
    await cp(original.environment.MEDIA_DIRECTORY, restored.environment.MEDIA_DIRECTORY, {
      recursive: true,
    });

    expect(await readResponses(await restored.startServer(), organizer, paths)).toEqual(
      expectedResponses,
    );
  },
);

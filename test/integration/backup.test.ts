import { execFileSync, spawnSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { uploadPlayerPhotoEndpoint } from '@league/api';
import { expect, test } from 'vitest';
import { setPrices } from '../support/finance-fixtures';
import { createImageFile } from '../support/image-fixtures';
import { READ_ROUTES } from '../support/route-table/index';
import { createRouteFixture } from '../support/route-table/route-fixture';
import { sendRouteRequest } from '../support/route-table/send-route-request';
import { createTestDeployment, waitUntilJobsFinish } from '../support/test-deployment';

const hasPostgresTools = !spawnSync('pg_dump', ['--version']).error;

/** Runs the commands of docs/deployment.md. */
async function copyDeployment({ environment: source }, { environment: target }) {
  const input = execFileSync('pg_dump', ['--format=custom', source.DATABASE_URL]);
  execFileSync('pg_restore', ['--no-owner', '--dbname', target.DATABASE_URL], { input });
  await cp(source.MEDIA_DIRECTORY, target.MEDIA_DIRECTORY, { recursive: true });
}

/** Returns a function that reads a photo and every GET route of `league` from a server. */
async function createLeagueReader(league) {
  const { photoUrl } = await league.organizer.api.request(uploadPlayerPhotoEndpoint, {
    params: { id: league.player.playerId },
    file: await createImageFile(),
  });
  const routes = [];
  for (const route of READ_ROUTES) {
    routes.push({ ...route, request: await route.buildRequest(league) });
  }
  return (server) =>
    Promise.all([
      fetch(server.baseUrl + photoUrl).then((response) => response.arrayBuffer()),
      ...routes.map(({ endpoint, request, typicalCallerName }) =>
        sendRouteRequest(server, endpoint, request, league[typicalCallerName]),
      ),
    ]);
}

test.runIf(hasPostgresTools)(
  'a restored dump and media directory give the same answers',
  async () => {
    const original = await createTestDeployment();
    const restored = await createTestDeployment({ isMigrated: false });
    const league = await createRouteFixture(await original.startServer());
    await setPrices(league, { entryFeeMinorUnits: 12_000 });
    const readLeague = await createLeagueReader(league);
    await waitUntilJobsFinish(original);
    const expectedResponses = await readLeague(league.app);

    await copyDeployment(original, restored);

    expect(await readLeague(await restored.startServer())).toEqual(expectedResponses);
  },
);

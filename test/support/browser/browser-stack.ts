import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildWebApp } from '@league/dev-server/bundlers';
import { startDevelopmentApi } from '@league/dev-server/development-api';
import { seedDemoData } from '@league/dev-server/seed/seed-demo-data';
import { createStartPageServer } from '@league/dev-server/start-page-server';
import { findFreePort } from '../free-port';
import { createTestDatabase } from '../test-server';
import { buildPreview, servePreviewBuild } from './preview-build';

const LOOPBACK = { host: '127.0.0.1', port: 0 };

function describeDemoLeague({ id, teams, matches, featuredMatch }) {
  const describeMatch = (match) => ({ id: match.id, round: match.round });
  return {
    id,
    teams,
    matches: matches.map(describeMatch),
    featuredMatch: describeMatch(featuredMatch),
  };
}

/**
 * Playwright's global setup: the development entry on a test database, with fresh builds.
 * SKIP_BUILD=preview or SKIP_BUILD=web reuses that build from the last run.
 */
export default async function startBrowserStack() {
  const skippedBuilds = process.env.SKIP_BUILD ?? '';
  const { databaseUrl, drop } = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'league-media-'));
  const api = await startDevelopmentApi({
    databaseUrl,
    mediaDirectory,
    host: LOOPBACK.host,
    port: await findFreePort(),
  });
  const servers = [api];
  async function stopBrowserStack() {
    await Promise.all(servers.map((server) => server.close()));
    await drop();
    await rm(mediaDirectory, { recursive: true });
  }

  const steps = await Promise.allSettled([
    seedDemoData(api),
    skippedBuilds.includes('preview') || buildPreview(),
    skippedBuilds.includes('web') || buildWebApp({ isWatching: false }),
  ]);
  const failedStep = steps.find((step) => step.status === 'rejected');
  if (failedStep) {
    await stopBrowserStack();
    throw failedStep.reason;
  }

  const preview = await servePreviewBuild();
  const startPage = await createStartPageServer(api, preview.url);
  servers.push(preview, startPage);

  const { users, elevenASide, sevenASide, privateLeague, cup } = steps[0].value;
  process.env.BROWSER_STACK = JSON.stringify({
    serverUrl: api.url,
    databaseUrl,
    previewUrl: preview.url,
    startPageUrl: await startPage.listen(LOOPBACK),
    demo: {
      cup,
      users,
      elevenASide: describeDemoLeague(elevenASide),
      sevenASide: describeDemoLeague(sevenASide),
      privateLeague: describeDemoLeague(privateLeague),
    },
  });
  return stopBrowserStack;
}

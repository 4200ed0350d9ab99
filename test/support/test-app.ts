import { afterAll, afterEach, inject } from 'vitest';
import { startTestServer } from './test-server';

/** One server for a Vitest file. Each test creates its own users and leagues on it. */
export async function createTestApp(overrides = {}) {
  const app = await startTestServer({ templateName: inject('templateName'), ...overrides });
  afterEach(() => {
    app.clock.offsetMs = 0;
    app.mailer.isFailing = false;
  });
  afterAll(() => app.close());
  return app;
}

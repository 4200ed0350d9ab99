import { execSync } from 'node:child_process';

/** Vitest's global setup: tests serve the built pages, and some start the built server. */
export default function buildProduction() {
  execSync('npm run build', {
    stdio: 'pipe',
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

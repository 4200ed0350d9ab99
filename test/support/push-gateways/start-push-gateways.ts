import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApnsGateway } from './apns-gateway';
import { startFcmGateway } from './fcm-gateway';

/** Both loopback gateways by platform, and the `environment` that points a production server at them. */
export async function startPushGateways() {
  const [ios, android] = await Promise.all([startApnsGateway(), startFcmGateway()]);
  const credentialDirectory = await mkdtemp(path.join(tmpdir(), 'league-push-'));
  const environment = { ...ios.environment, ...android.environment };
  for (const [name, content] of Object.entries({ ...ios.files, ...android.files })) {
    environment[name] = path.join(credentialDirectory, name);
    await writeFile(environment[name], content);
  }
  return {
    ios,
    android,
    environment,
    async close() {
      ios.close();
      android.close();
      await rm(credentialDirectory, { recursive: true });
    },
  };
}

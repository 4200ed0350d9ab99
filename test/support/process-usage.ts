import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Node arguments that make a forked process answer the requests 'memory' and 'cpu'. */
export const PROBE_ARGUMENTS = [
  '--expose-gc',
  '--require',
  fileURLToPath(new URL('usage-probe.cjs', import.meta.url)),
];

export async function requestProcessUsage(child, request) {
  child.send(request);
  const [response] = await once(child, 'message');
  return response;
}

/** Includes native memory, such as Buffers and sharp's pixels, which no heap limit covers. */
export async function getPeakMemoryMegabytes(child) {
  const { peakRss } = await requestProcessUsage(child, 'memory');
  return peakRss / 1024 / 1024;
}

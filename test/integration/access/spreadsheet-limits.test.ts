import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { getPeakMemoryMegabytes, PROBE_ARGUMENTS } from '../../support/process-usage';

const MAX_MEMORY_MEGABYTES = 500;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DEFLATE_METHOD = 8;

/** Repeats one compressed megabyte, so that the test never holds the inflated data. */
function buildInflatingArchive(megabyteCount) {
  const block = deflateRawSync(Buffer.alloc(1024 * 1024), { finishFlush: constants.Z_FULL_FLUSH });
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = Object.assign(new ZipPassThrough(SHEET_PATH), { compression: DEFLATE_METHOD });
  archive.add(entry);
  entry.push(Buffer.concat([...Array(megabyteCount).fill(block), deflateRawSync('')]), true);
  archive.end();
  return Buffer.concat(chunks);
}

async function parseInOwnProcess(bytes) {
  const child = fork(new URL('parse-file-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx', ...PROBE_ARGUMENTS],
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
  onTestFinished(() => child.kill());
  child.stdin.end(bytes);
  const [errorCodes] = await once(child, 'message');
  return { errorCodes, peakMegabytes: await getPeakMemoryMegabytes(child) };
}

test.each([
  ['an archive that inflates to 2 GB', buildInflatingArchive(2048), 'file_too_large'],
  [
    'a sheet that spans 147 million cells',
    zipSync({ [SHEET_PATH]: Buffer.from('<row r="9000"><c r="XFD9000"><v>1</v></c></row>') }),
    'file_too_large',
  ],
  ['a text of 2 million rows', Buffer.from('a\n'.repeat(2_000_000)), 'too_many_rows'],
])('refuses %s within the memory limit', async (_, bytes, expectedCode) => {
  const { errorCodes, peakMegabytes } = await parseInOwnProcess(bytes);

  expect(errorCodes).toEqual([expectedCode]);
  expect(peakMegabytes).toBeLessThan(MAX_MEMORY_MEGABYTES);
});

import { expect, test } from 'vitest';
import { createSharedReader } from './shared-reads';

function createCountingRead() {
  let readCount = 0;
  return async () => ++readCount;
}

test('callers that arrive during a read share the next read', async () => {
  const readShared = createSharedReader();
  const read = createCountingRead();

  const values = await Promise.all([1, 2, 3, 4].map(() => readShared('key', read)));

  expect(values).toEqual([1, 2, 2, 2]);
});

test('callers with different keys share no read', async () => {
  const readShared = createSharedReader();
  const read = createCountingRead();

  const values = await Promise.all(['a', 'b', 'c'].map((key) => readShared(key, read)));

  expect(values).toEqual([1, 2, 3]);
});

test('a failed read does not fail the callers that wait for the next one', async () => {
  const readShared = createSharedReader();

  const results = await Promise.allSettled([
    readShared('key', () => Promise.reject(new Error('read failed'))),
    readShared('key', createCountingRead()),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 1 }]);
});

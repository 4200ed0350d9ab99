import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createMemoryStorage } from '@league/test-support/phone/fake-device';
import { CACHE_MAX_CHARACTER_COUNT, createQueryPersistence } from './query-persistence';

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function saveAndRestore(queryClient) {
  const { options, enableWrites } = createQueryPersistence(createMemoryStorage(), 'user');
  enableWrites();
  const restoredClient = createClient();
  await persistQueryClientSave({ ...options, queryClient });
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

test('drops the oldest queries above the size limit', async () => {
  const queryClient = createClient();
  const data = 'x'.repeat(CACHE_MAX_CHARACTER_COUNT * 0.6);
  queryClient.setQueryData(['older'], data, { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(['newer'], data);

  const restoredQueries = (await saveAndRestore(queryClient)).getQueryCache().getAll();

  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([['newer']]);
});

test('stores only the first page of a list', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['list'])).toEqual({ pages: ['first'], pageParams: [null] });
});

test('drops a write that is pending when writes are disabled', async () => {
  const storage = createMemoryStorage();
  const { options, enableWrites } = createQueryPersistence(storage, 'user');
  const disableWrites = enableWrites();
  const pendingWrite = persistQueryClientSave({ ...options, queryClient: createClient() });

  disableWrites();
  await pendingWrite;

  expect(await storage.getItem('queries')).toBeNull();
});

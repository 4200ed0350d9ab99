import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refreshQueries } from './refresh-queries';

test('reloads a query whose first load started before the write', async () => {
  const queryClient = new QueryClient();
  const queryFn = vi.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const observer = new QueryObserver(queryClient, { queryKey: ['player'], queryFn });
  onTestFinished(observer.subscribe(() => undefined));

  await refreshQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('after');
});

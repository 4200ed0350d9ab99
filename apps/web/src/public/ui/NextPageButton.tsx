import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NextPageButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation(['publicPages', 'common']);
  if (!query.hasNextPage) return null;
  return (
    <button
      className="button"
      disabled={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t(query.isFetchingNextPage ? 'common:loading' : 'showMore')}
    </button>
  );
}

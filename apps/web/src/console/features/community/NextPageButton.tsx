import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NextPageButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation('consoleCommunity');
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="default"
      mx="auto"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t('showMore')}
    </Button>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { VirtualList } from './VirtualList';

interface PagedListProps<Item> extends Omit<ComponentProps<typeof VirtualList<Item>>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
  ref?: Ref<FlashListRef<Item>>;
}

/** Loads the next page at the end of the list. The button shows progress, and retries a failure. */
export function PagedList<Item extends { id: string | number }>({
  query,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <VirtualList
      data={query.data}
      keyExtractor={({ id }) => String(id)}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="link"
            label={t('more')}
            isLoading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
      {...props}
    />
  );
}

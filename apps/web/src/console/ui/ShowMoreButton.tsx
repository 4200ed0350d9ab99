import { Button } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface ShowMoreButtonProps {
  label: string;
  isLoading?: boolean;
  onClick(): void;
}

/** Follows a list that shows only its first rows. */
export function ShowMoreButton({ label, isLoading, onClick }: ShowMoreButtonProps): ReactNode {
  return (
    <Button variant="subtle" mx="auto" mt={-8} loading={isLoading} onClick={onClick}>
      {label}
    </Button>
  );
}

interface NextPageButtonProps {
  label: string;
  query: UseInfiniteQueryResult;
}

/** Renders nothing after the last page. */
export function NextPageButton({ label, query }: NextPageButtonProps): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <ShowMoreButton
      label={label}
      isLoading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    />
  );
}

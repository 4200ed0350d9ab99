import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiError } from '../client/api-error';
import { searchLeaguesEndpoint, type LeagueListing } from '../endpoints/discovery';
import { useApiPagedQuery } from './query-hooks';

const DEBOUNCE_MS = 200;

interface LeagueSearch {
  /** The text that `query` is for. It lags behind typing. */
  search: string;
  query: UseInfiniteQueryResult<LeagueListing[], ApiError>;
}

/** Searches as the user types, and keeps the previous results until the next ones arrive. */
export function useLeagueSearch(text: string): LeagueSearch {
  const [search, setSearch] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const query = useApiPagedQuery(
    searchLeaguesEndpoint,
    { query: { search } },
    // Only the unfiltered list stays cached; the phone would otherwise store every search.
    { placeholderData: keepPreviousData, ...(search && { gcTime: 0 }) },
  );
  return { search, query };
}

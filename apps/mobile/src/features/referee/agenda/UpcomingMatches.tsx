import { useNow } from '@league/api/react';
import { isMatchInPlay, MINUTE_MS } from '@league/domain';
import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import {
  Button,
  EmptyState,
  MatchRowsSkeleton,
  OfflineNotice,
  QueryView,
  Skeleton,
  SkeletonSection,
} from '../../../ui';
import { computeAgendaSections, isMatchToday, listStoredAgendaMatches } from './agenda-sections';
import { AgendaList, formatMatchDay, type AgendaRow } from './AgendaList';
import { useAgendaQuery } from './use-agenda-query';

/** Unsubscribed without focus, so that recording an event does not render the covered Agenda. */
function useStoredAgendaMatches(isFocused: boolean): LocalMatch[] {
  const store = useOutbox().matches;
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  const matches = useSyncExternalStore(subscribe, store.getState);
  return useMemo(() => listStoredAgendaMatches(matches), [matches]);
}

export function UpcomingMatches(): ReactNode {
  const { t, i18n } = useTranslation('agenda');
  const isFocused = useIsFocused();
  const nowMs = useNow(MINUTE_MS);
  const query = useAgendaQuery({ enabled: isFocused });
  const storedMatches = useStoredAgendaMatches(isFocused);
  const sections = computeAgendaSections(storedMatches, query.data ?? [], nowMs);

  const rows: AgendaRow[] = [
    ...sections.attentionMatches.map((match) => ({ match, heading: t('needsYou') })),
    ...sections.upcomingMatches.map((match) => ({
      match,
      heading: formatMatchDay(i18n, match, nowMs),
    })),
  ];
  if (sections.featuredMatch) {
    const match = sections.featuredMatch;
    const heading = isMatchInPlay(match.status) ? t('inPlay') : formatMatchDay(i18n, match, nowMs);
    const isUrgent = isMatchInPlay(match.status) || isMatchToday(match, nowMs);
    const rowIndex = isUrgent ? 0 : sections.attentionMatches.length;
    rows.splice(rowIndex, 0, { match, heading, isFeatured: true });
  }

  const list = (
    <AgendaList
      rows={rows}
      nowMs={nowMs}
      onRefresh={query.refetch}
      emptyState={
        <EmptyState icon={CalendarDays} title={t('empty.title')} message={t('empty.message')}>
          <Button
            variant="outline"
            label={t('empty.action')}
            isLoading={query.isFetching}
            onPress={() => query.refetch()}
          />
        </EmptyState>
      }
    />
  );
  // Stored matches do not depend on the query cache, which can be discarded.
  if (storedMatches.length > 0) {
    return (
      <>
        {query.data && <OfflineNotice query={query} />}
        {list}
      </>
    );
  }
  return (
    <QueryView
      query={query}
      skeleton={
        <>
          <Skeleton width={180} height={20} />
          <Skeleton height={260} radius={16} />
          <SkeletonSection>
            <MatchRowsSkeleton rowCount={2} />
          </SkeletonSection>
        </>
      }
    >
      {() => list}
    </QueryView>
  );
}

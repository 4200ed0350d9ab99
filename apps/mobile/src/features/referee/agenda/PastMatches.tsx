import { listRefereedMatchesEndpoint } from '@league/api';
import { useApiPagedQuery, useNow } from '@league/api/react';
import { MINUTE_MS } from '@league/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, MatchRowsSkeleton, QueryView, SkeletonSection } from '../../../ui';
import { AgendaList, formatMatchDay } from './AgendaList';

export function PastMatches(): ReactNode {
  const { t, i18n } = useTranslation('agenda');
  const nowMs = useNow(MINUTE_MS);
  const query = useApiPagedQuery(listRefereedMatchesEndpoint, {});
  return (
    <QueryView
      query={query}
      skeleton={
        <SkeletonSection>
          <MatchRowsSkeleton rowCount={5} />
        </SkeletonSection>
      }
    >
      {(matches) => (
        <AgendaList
          rows={matches.map((match) => ({ match, heading: formatMatchDay(i18n, match, nowMs) }))}
          nowMs={nowMs}
          emptyState={
            <EmptyState
              icon={ClipboardCheck}
              title={t('emptyPast.title')}
              message={t('emptyPast.message')}
            />
          }
          onRefresh={query.refetch}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </QueryView>
  );
}

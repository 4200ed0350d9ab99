import {
  getStandingsEndpoint,
  listLeagueMatchesEndpoint,
  type MatchSummary,
  type TeamDetail,
} from '@league/api';
import { useApiAllPagesQuery, useApiQuery } from '@league/api/react';
import { hasMatchEnded } from '@league/domain';
import { formatStandingsCell } from '@league/locales';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  MatchRow,
  MatchRowsSkeleton,
  QuerySection,
  RowCard,
  Section,
  SkeletonSection,
  StatisticsCard,
  StatisticsCardSkeleton,
} from '../../ui';
import { usePollingInterval } from '../league/use-polling-interval';

const COLLAPSED_MATCH_COUNT = 3;

function TeamStanding({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation('standings');
  const query = useApiQuery(getStandingsEndpoint, { params: { id: team.league.id } });
  if (query.isPending) return <StatisticsCardSkeleton />;
  const row = query.data?.tables
    .flatMap((table) => table.rows)
    .find(({ teamId }) => teamId === team.id);
  if (!row || row.matchCount === 0) return null;
  const statistics = [
    { label: t('position'), value: row.position },
    { label: t('column.points'), value: formatStandingsCell(row, 'points') },
    { label: t('column.goalDifference'), value: formatStandingsCell(row, 'goalDifference') },
  ];
  return <StatisticsCard statistics={statistics} />;
}

function MatchSection({ title, matches }: { title: string; matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (matches.length === 0) return null;
  const visibleMatches = isExpanded ? matches : matches.slice(0, COLLAPSED_MATCH_COUNT);
  const expandAction = { label: t('seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={title}
      action={visibleMatches.length < matches.length ? expandAction : undefined}
    >
      <RowCard>
        {visibleMatches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </RowCard>
    </Section>
  );
}

const MatchSections = memo(function MatchSections({
  matches,
}: {
  matches: MatchSummary[];
}): ReactNode {
  const { t } = useTranslation('team');
  if (matches.length === 0) {
    return (
      <EmptyState icon={CalendarDays} title={t('noMatches')} message={t('noMatchesMessage')} />
    );
  }
  const isSettled = ({ status }: MatchSummary): boolean =>
    hasMatchEnded(status) || status === 'cancelled';
  return (
    <>
      <MatchSection title={t('upcoming')} matches={matches.filter((match) => !isSettled(match))} />
      <MatchSection title={t('results')} matches={matches.filter(isSettled).reverse()} />
    </>
  );
});

export function TeamMatches({ team }: { team: TeamDetail }): ReactNode {
  const query = useApiAllPagesQuery(
    listLeagueMatchesEndpoint,
    {
      params: { id: team.league.id },
      query: { teamId: team.id },
    },
    { refetchInterval: usePollingInterval() },
  );
  return (
    <>
      <TeamStanding team={team} />
      <QuerySection
        query={query}
        skeleton={
          <SkeletonSection>
            <MatchRowsSkeleton rowCount={COLLAPSED_MATCH_COUNT} />
          </SkeletonSection>
        }
      >
        {(matches) => <MatchSections matches={matches} />}
      </QuerySection>
    </>
  );
}

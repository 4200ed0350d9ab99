import {
  listClashesEndpoint,
  listLeagueMatchesEndpoint,
  type LeagueRound,
  type MatchSummary,
  type ScheduleClash,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { isMatchUpcoming } from '@league/domain';
import { formatRoundName } from '@league/locales';
import { Button, Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { CloudRain } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { SectionHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { RoundStrip } from '../../ui/RoundStrip';
import { StatusChangeModal } from '../results/actions/StatusChangeModal';
import { ByeList } from './ByeList';
import { ClashBanner } from './ClashBanner';
import { ScheduleTable } from './ScheduleTable';
import { ShiftRoundModal } from './ShiftRoundModal';
import { VenueTimeline } from './VenueTimeline';

const MAX_BANNER_COUNT = 3;

interface ClashListProps {
  matches: MatchSummary[];
  clashes: ScheduleClash[];
}

function ClashList({ matches, clashes }: ClashListProps): ReactNode {
  const { t } = useTranslation('schedule');
  const entries = matches.flatMap((match) =>
    clashes.filter((clash) => clash.matchId === match.id).map((clash) => ({ clash, match })),
  );
  return (
    <>
      {entries.slice(0, MAX_BANNER_COUNT).map(({ clash, match }) => (
        <ClashBanner
          key={`${match.id} ${clash.resourceId} ${clash.otherMatchId}`}
          clash={clash}
          match={match}
        />
      ))}
      {entries.length > MAX_BANNER_COUNT && (
        <Text size="sm" c="yellow" px="md">
          {t('clash.more', { count: entries.length - MAX_BANNER_COUNT })}
        </Text>
      )}
    </>
  );
}

function RoundFooter({
  round,
  matches,
}: {
  round: LeagueRound;
  matches: MatchSummary[];
}): ReactNode {
  const { t } = useTranslation('schedule');
  const byeTeams = useLeague().teams.filter((team) => round.byeTeamIds.includes(team.id));
  const [dialog, setDialog] = useState<'shift' | 'postpone' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const firstUnplayed = matches.find(({ status }) => isMatchUpcoming(status));
  if (!firstUnplayed) return <ByeList teams={byeTeams} />;
  return (
    <Group gap="xs" mt={-6} mb={-10}>
      <ByeList teams={byeTeams} />
      <Button
        variant="subtle"
        ml="auto"
        className="screen-only"
        leftSection={<CloudRain size={16} />}
        onClick={() => setDialog('shift')}
      >
        {t('shift.title')}
      </Button>
      {dialog === 'shift' && (
        <ShiftRoundModal
          firstMatch={firstUnplayed}
          onPostpone={() => setDialog('postpone')}
          onClose={closeDialog}
        />
      )}
      {dialog === 'postpone' && (
        <StatusChangeModal
          match={firstUnplayed}
          action="postpone"
          initiallyIncludesSameDay
          onSaved={closeDialog}
          onClose={closeDialog}
        />
      )}
    </Group>
  );
}

interface RoundScheduleProps {
  rounds: LeagueRound[];
  selectedRound: LeagueRound;
  onSelectRound(round: number): void;
}

export function RoundSchedule({
  rounds,
  selectedRound,
  onSelectRound,
}: RoundScheduleProps): ReactNode {
  const { i18n } = useTranslation();
  const request = { params: { id: useLeague().id }, query: { round: selectedRound.round } };
  const matchesQuery = useApiQuery(listLeagueMatchesEndpoint, request);
  const clashesQuery = useApiQuery(listClashesEndpoint, request, {
    placeholderData: keepPreviousData,
  });
  const clashes = clashesQuery.data?.clashes ?? [];
  const roundName = formatRoundName(i18n, selectedRound);
  return (
    <>
      <RoundStrip
        rounds={rounds}
        roundsWithClashes={clashesQuery.data?.roundsWithClashes}
        selectedRound={selectedRound.round}
        onSelect={onSelectRound}
      />
      {selectedRound.knockout && <SectionHeader title={roundName} />}
      <QueryView
        query={matchesQuery}
        skeleton={<SkeletonRows rowCount={selectedRound.matchCount + 1} />}
      >
        {({ items: matches }) => (
          <>
            <ClashList matches={matches} clashes={clashes} />
            <ScheduleTable label={roundName} matches={matches} clashes={clashes} />
            <RoundFooter round={selectedRound} matches={matches} />
            <VenueTimeline matches={matches} clashes={clashes} />
          </>
        )}
      </QueryView>
    </>
  );
}

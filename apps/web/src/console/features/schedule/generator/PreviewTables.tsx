import type { SchedulePreview, TeamSummary } from '@league/api';
import { getTeamIds, groupBy } from '@league/domain';
import { formatDate } from '@league/locales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../../shell/league-context';
import { DataTable, type Column } from '../../../ui/DataTable';
import { RoundStrip } from '../../../ui/RoundStrip';
import { TeamLabel } from '../../../ui/TeamLabel';
import { ByeList } from '../ByeList';
import { PairingTable } from '../PairingTable';

type PreviewProps = { preview: SchedulePreview };

export function PreviewRounds({ preview: { matches, keptMatchCount } }: PreviewProps): ReactNode {
  const { t } = useTranslation('match');
  const { teams } = useLeague();
  const [requestedRound, setRequestedRound] = useState(1);
  const rounds = [...new Set(matches.map((match) => match.round))];
  const selectedRound = rounds.includes(requestedRound) ? requestedRound : Math.min(...rounds);
  const roundMatches = matches.filter((match) => match.round === selectedRound);
  const playingIds = roundMatches.flatMap(getTeamIds);
  const rows = roundMatches.flatMap((match) => {
    const [homeTeam, awayTeam] = getTeamIds(match).map((id) =>
      teams.find((team) => team.id === id),
    );
    return homeTeam && awayTeam ? { ...match, id: homeTeam.id, homeTeam, awayTeam } : [];
  });
  return (
    <>
      <RoundStrip
        rounds={rounds.map((round) => ({ round, knockout: null }))}
        selectedRound={selectedRound}
        onSelect={setRequestedRound}
      />
      <PairingTable
        label={t('round.numbered', { round: selectedRound })}
        rows={rows}
        detailColumns={[{ header: t('venue'), width: '28%', renderCell: (row) => row.venue }]}
      />
      {/* In mid-season, a team without a previewed match may have played its match already. */}
      {keptMatchCount === 0 && (
        <ByeList
          teams={teams.filter((team) => !team.isWithdrawn && !playingIds.includes(team.id))}
        />
      )}
    </>
  );
}

/** A column of how often each team occurs in `teamIds`. */
function createCountColumn(header: string, teamIds: string[]): Column<TeamSummary> {
  const occurrences = groupBy(teamIds, (teamId) => teamId);
  return { header, align: 'center', renderCell: (team) => occurrences.get(team.id)?.length ?? 0 };
}

/** Shows how evenly sides and kickoff times are shared. */
export function PreviewTeams({ preview: { matches } }: PreviewProps): ReactNode {
  const { t } = useTranslation(['scheduleGenerator', 'match']);
  const { teams } = useLeague();
  const locale = useLeagueLocale();
  const timeColumns = [...groupBy(matches, (match) => formatDate(match.kickoffAt, 'time', locale))]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([time, timeMatches]) => createCountColumn(time, timeMatches.flatMap(getTeamIds)));
  const homeTeamIds = matches.map((match) => match.homeTeamId);
  const awayTeamIds = matches.map((match) => match.awayTeamId);
  return (
    <DataTable<TeamSummary>
      label={t('byTeam')}
      rows={teams.filter((team) => !team.isWithdrawn)}
      getRowKey={(team) => team.id}
      columns={[
        { header: t('team'), renderCell: (team) => <TeamLabel team={team} /> },
        createCountColumn(t('match:side.home'), homeTeamIds),
        createCountColumn(t('match:side.away'), awayTeamIds),
        ...timeColumns,
      ]}
    />
  );
}

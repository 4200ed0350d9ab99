import type { SchedulePreview, TeamSummary } from '@league/api';
import { getTeamIds } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../../shell/league-context';
import { DataTable, type Column } from '../../../ui/DataTable';
import { RoundStrip } from '../../../ui/RoundStrip';
import { TeamLabel } from '../../../ui/TeamLabel';
import { ByeList } from '../ByeList';
import { PairingTable } from '../PairingTable';
import { listCountColumns } from './team-counts';

type PreviewProps = { preview: SchedulePreview };

export function PreviewRounds({ preview: { matches, keptMatchCount } }: PreviewProps): ReactNode {
  const { t } = useTranslation('match');
  const teams = useActiveTeams();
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
        <ByeList teams={teams.filter((team) => !playingIds.includes(team.id))} />
      )}
    </>
  );
}

/** Shows how evenly sides and kickoff times are shared. */
export function PreviewTeams({ preview }: PreviewProps): ReactNode {
  const { t, i18n } = useTranslation('scheduleGenerator');
  const { timeZone } = useLeague();
  const teams = useActiveTeams();
  const countColumns = listCountColumns(i18n, preview, timeZone).map(
    ({ header, countMatches }): Column<TeamSummary> => ({
      header,
      align: 'center',
      renderCell: (team) => countMatches(team.id),
    }),
  );
  return (
    <DataTable<TeamSummary>
      label={t('byTeam')}
      rows={teams}
      getRowKey={(team) => team.id}
      columns={[
        { header: t('team'), renderCell: (team) => <TeamLabel team={team} /> },
        ...countColumns,
      ]}
    />
  );
}

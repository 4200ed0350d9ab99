import type { EndpointResponse, previewMatchImportEndpoint } from '@league/api';
import {
  hasMatchStarted,
  isMatchCalledOff,
  TEAM_SIDES,
  type DefaultedMatchField,
} from '@league/domain';
import { formatDate, joinDetails } from '@league/locales';
import type { MatchFileRow } from '@league/spreadsheet';
import { Box, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../shell/league-context';
import type { Column } from '../../ui/DataTable';
import { ImportedTeam } from './ImportedTeam';
import { PreviousValue } from './PreviewSection';
import type { PreviewRow } from './use-import-preview';

type MatchPreviewRow = PreviewRow<
  MatchFileRow,
  EndpointResponse<typeof previewMatchImportEndpoint>['rows'][number]
>;

function getFontStyle(row: MatchPreviewRow, field: DefaultedMatchField): 'italic' | undefined {
  return row.defaultedFields?.includes(field) ? 'italic' : undefined;
}

function KickoffCell({ row }: { row: MatchPreviewRow }): ReactNode {
  const { t } = useTranslation('match');
  const locale = useLeagueLocale();
  const { match, previous } = row;
  if (!match) return null;

  const formatKickoff = (kickoffAt: string): string =>
    `${formatDate(kickoffAt, 'time', locale)} ${formatDate(kickoffAt, 'dayMonthYear', locale)}`;
  return (
    <>
      <Text span size="sm" fw={600} fs={getFontStyle(row, 'time')}>
        {formatDate(match.kickoffAt, 'time', locale)}
      </Text>{' '}
      <Text span size="sm" fs={getFontStyle(row, 'date')} style={{ whiteSpace: 'nowrap' }}>
        {formatDate(match.kickoffAt, 'dayMonthYear', locale)}
      </Text>
      <PreviousValue
        value={previous && formatKickoff(previous.kickoffAt)}
        current={formatKickoff(match.kickoffAt)}
      />
      {isMatchCalledOff(match.status) && (
        <Text size="xs" fw={600} c="yellow">
          {t(`status.${match.status}`)}
        </Text>
      )}
    </>
  );
}

function TeamsCell({ row }: { row: MatchPreviewRow }): ReactNode {
  const { t } = useTranslation(['imports', 'match']);
  const { input, match } = row;
  const resultInFile = joinDetails(
    input.homeScore !== null && `${input.homeScore}–${input.awayScore}`,
    input.outcome !== 'played' && t(`match:outcome.${input.outcome}`),
  );
  return (
    <Stack gap={2} maw={300}>
      {TEAM_SIDES.map((side) => (
        <Group key={side} justify="space-between" gap="xs" wrap="nowrap">
          <ImportedTeam name={input[`${side}TeamName`]} />
          {match && hasMatchStarted(match.status) && (
            <Text className="numeral" fz={20} lh={1}>
              {match[`${side}Score`]}
            </Text>
          )}
        </Group>
      ))}
      {match && match.outcome !== 'played' && (
        <Text size="xs" fw={600} c="yellow">
          {t(`match:outcome.${match.outcome}`)}
        </Text>
      )}
      {row.action === 'keep' && (
        <Text size="xs" c="red">
          {t('preview.resultInFile', { result: resultInFile })}
        </Text>
      )}
      <Box hiddenFrom="xs">
        <Text size="xs" c="dimmed" mt={2} fs={getFontStyle(row, 'round')}>
          {t('match:round.numbered', { round: match?.round })}
        </Text>
        <KickoffCell row={row} />
      </Box>
    </Stack>
  );
}

export function useMatchColumns(): Column<MatchPreviewRow>[] {
  const { t } = useTranslation('imports');
  return [
    {
      header: t('field.round'),
      visibleFrom: 'xs',
      renderCell: (row) => (
        <>
          <Text size="sm" fw={600} fs={getFontStyle(row, 'round')}>
            {row.match?.round}
          </Text>
          <PreviousValue value={row.previous?.round} current={row.match?.round} />
        </>
      ),
    },
    {
      header: t('preview.kickoff'),
      visibleFrom: 'xs',
      renderCell: (row) => <KickoffCell row={row} />,
    },
    { header: t('preview.match'), renderCell: (row) => <TeamsCell row={row} /> },
    {
      header: t('field.venue'),
      visibleFrom: 'md',
      renderCell: ({ match, previous }) => (
        <>
          {match?.venue}
          <PreviousValue value={previous?.venue} current={match?.venue} />
        </>
      ),
    },
  ];
}

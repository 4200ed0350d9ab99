import type { StandingsRow, StandingsTable as Table } from '@league/api';
import {
  formatGroupName,
  formatSignedNumber,
  formatStandingsCell,
  formatTieBreakNotes,
  STANDINGS_COLUMNS,
} from '@league/locales';
import { Badge, ColorSwatch, Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamForm } from '../../../shared/TeamForm';
import { DataTable, type Column } from '../../ui/DataTable';
import { SectionHeader } from '../../ui/PageHeader';
import { TeamLabel } from '../../ui/TeamLabel';
import classes from './standings.module.css';

function TeamCell({ row }: { row: StandingsRow }): ReactNode {
  const { t } = useTranslation(['standings', 'bracket']);
  return (
    <Group gap={8} wrap="nowrap">
      <TeamLabel team={row.team} />
      {row.isQualifying && <VisuallyHidden>{t('bracket:qualifying')}</VisuallyHidden>}
      {row.isWithdrawn && (
        <Badge color="gray" flex="none">
          {t('withdrawn')}
        </Badge>
      )}
      {row.adjustments.map(({ id, points, reason }) => (
        <Badge
          key={id}
          flex="none"
          visibleFrom="xs"
          color={points < 0 ? 'red' : 'green'}
          title={reason}
        >
          {formatSignedNumber(points)}
        </Badge>
      ))}
    </Group>
  );
}

const NARROW_COLUMNS = ['matchCount', 'goalDifference', 'points'];

export function StandingsTable({ table: { group, rows } }: { table: Table }): ReactNode {
  const { t, i18n } = useTranslation(['standings', 'bracket']);
  const title = group ? formatGroupName(i18n, group.name) : t('title');
  const notes = formatTieBreakNotes(i18n, rows);
  const numericColumns = STANDINGS_COLUMNS.map((name): Column<StandingsRow> => ({
    header: t(`shortColumn.${name}`),
    align: 'center',
    width: '6%',
    visibleFrom: NARROW_COLUMNS.includes(name) ? undefined : 'xs',
    renderCell: (row) => (
      <Text span size="sm" fw={name === 'points' ? 700 : undefined}>
        {formatStandingsCell(row, name)}
      </Text>
    ),
  }));
  return (
    <>
      {group && <SectionHeader title={title} />}
      <DataTable
        label={title}
        rows={rows}
        getRowKey={(row) => row.teamId}
        columns={[
          {
            header: t('position'),
            isHeaderHidden: true,
            align: 'right',
            width: 32,
            renderCell: (row) => (
              <span className={classes.position} data-qualifying={row.isQualifying}>
                {row.position}
              </span>
            ),
          },
          { header: t('team'), renderCell: (row) => <TeamCell row={row} /> },
          ...numericColumns,
          {
            header: t('form'),
            width: 144,
            visibleFrom: 'sm',
            renderCell: (row) => <TeamForm results={row.form} />,
          },
        ]}
      />
      {rows.some((row) => row.isQualifying) && (
        <Group gap={6} px={4} mt={-6} fz="xs" c="dimmed">
          <ColorSwatch color="var(--color-primary)" size={10} radius={3} withShadow={false} />
          {t('bracket:qualifying')}
        </Group>
      )}
      {notes.length > 0 && (
        <Stack gap={2} px={4} mt={-6}>
          {notes.map((note) => (
            <Text key={note} size="xs" c="dimmed">
              {note}
            </Text>
          ))}
        </Stack>
      )}
    </>
  );
}

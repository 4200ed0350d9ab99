import { removePointAdjustmentEndpoint, type StandingsRow, type TeamSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatDate, formatSignedNumber, joinDetails } from '@league/locales';
import { ActionIcon, Text } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../shell/league-context';
import { DataTable } from '../../ui/DataTable';
import { SectionHeader } from '../../ui/PageHeader';
import { ReasonModal } from '../../ui/ReasonModal';
import { TeamLabel } from '../../ui/TeamLabel';
import { useToast } from '../../ui/use-toast';

type TeamAdjustment = StandingsRow['adjustments'][number] & { team: TeamSummary };

interface RemoveAdjustmentModalProps {
  adjustment: TeamAdjustment;
  onClose(): void;
}

function RemoveAdjustmentModal({ adjustment, onClose }: RemoveAdjustmentModalProps): ReactNode {
  const { t } = useTranslation(['consoleStandings', 'common']);
  const params = { id: useLeague().id, adjustmentId: adjustment.id };
  const { showToast } = useToast();
  const mutation = useApiMutation(removePointAdjustmentEndpoint, {
    onSuccess() {
      showToast(t('adjustments.removed'));
      onClose();
    },
  });
  return (
    <ReasonModal
      title={t('adjustments.removeTitle')}
      description={joinDetails(
        adjustment.team.name,
        formatSignedNumber(adjustment.points),
        adjustment.reason,
      )}
      submitLabel={t('common:remove')}
      isDestructive
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate({ params, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function AdjustmentsSection({ rows }: { rows: StandingsRow[] }): ReactNode {
  const { t } = useTranslation(['consoleStandings', 'standings', 'common']);
  const locale = useLeagueLocale();
  const [adjustmentToRemove, setAdjustmentToRemove] = useState<TeamAdjustment | null>(null);
  const adjustments = rows.flatMap((row) =>
    row.adjustments.map((adjustment) => ({ ...adjustment, team: row.team })),
  );
  if (adjustments.length === 0) return null;

  function renderRemoveButton(adjustment: TeamAdjustment): ReactNode {
    const values = { team: adjustment.team.name, points: formatSignedNumber(adjustment.points) };
    return (
      <ActionIcon
        aria-label={t('adjustments.removeFor', values)}
        onClick={() => setAdjustmentToRemove(adjustment)}
      >
        <Trash2 size={18} />
      </ActionIcon>
    );
  }

  return (
    <>
      <SectionHeader title={t('adjustments.title')} />
      <DataTable
        label={t('adjustments.title')}
        rows={adjustments}
        getRowKey={(row) => row.id}
        columns={[
          {
            header: t('standings:team'),
            renderCell: (row) => (
              <>
                <TeamLabel team={row.team} />
                <Text size="xs" c="dimmed" mt={2} hiddenFrom="xs">
                  {row.reason}
                </Text>
              </>
            ),
          },
          {
            header: t('standings:column.points'),
            align: 'center',
            renderCell: (row) => <b>{formatSignedNumber(row.points)}</b>,
          },
          { header: t('common:reason'), visibleFrom: 'xs', renderCell: (row) => row.reason },
          {
            header: t('adjustments.date'),
            visibleFrom: 'sm',
            renderCell: (row) => formatDate(row.createdAt, 'dayMonthYear', locale),
          },
          {
            header: t('common:remove'),
            isHeaderHidden: true,
            width: 48,
            renderCell: renderRemoveButton,
          },
        ]}
      />
      {adjustmentToRemove && (
        <RemoveAdjustmentModal
          adjustment={adjustmentToRemove}
          onClose={() => setAdjustmentToRemove(null)}
        />
      )}
    </>
  );
}

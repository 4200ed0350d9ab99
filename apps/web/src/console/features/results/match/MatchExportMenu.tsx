import type { MatchReview } from '@league/api';
import { TEAM_SIDES } from '@league/domain';
import { formatMatchName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportMenu } from '../../../ui/ExportMenu';
import { buildPlayersExport } from '../../teams/export-tables';
import { buildEventTable } from '../events/event-table';

export function MatchExportMenu({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const presentPlayers = TEAM_SIDES.flatMap((side) =>
    review.rosters[side]
      .filter((player) => player.isPresent)
      .map((player) => ({ ...player, team: review[`${side}Team`] })),
  );
  return (
    <ExportMenu
      fileNamePrefix={formatMatchName(i18n, review)}
      sources={[
        { title: t('events'), loadTable: () => buildEventTable(i18n, review) },
        { title: t('present'), loadTable: () => buildPlayersExport(i18n, presentPlayers) },
      ]}
    />
  );
}

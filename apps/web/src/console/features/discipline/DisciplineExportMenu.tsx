import type { DisciplinePlayer } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { listPlayersOneCardAway, listPlayersWithCards } from './card-rows';
import { buildCardsExport, buildSanctionsExport } from './export-tables';
import { listSanctionRows } from './sanction-rows';

export function DisciplineExportMenu({ players }: { players: DisciplinePlayer[] }): ReactNode {
  const { t, i18n } = useTranslation(['consoleDiscipline', 'standings']);
  const league = useLeague();
  return (
    <ExportMenu
      sources={[
        {
          title: t('standings:suspensions'),
          loadTable: () => buildSanctionsExport(i18n, league, listSanctionRows(players)),
        },
        {
          title: t('oneCardAway'),
          loadTable: () => buildCardsExport(i18n, listPlayersOneCardAway(players)),
        },
        {
          title: t('cards'),
          loadTable: () => buildCardsExport(i18n, listPlayersWithCards(players)),
        },
      ]}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';
import { useRefereesQuery } from './use-referees';

export function RefereeExportMenu(): ReactNode {
  const { t } = useTranslation(['referees', 'match', 'signIn']);
  const league = useLeague();
  const referees = useRefereesQuery().data ?? [];
  return (
    <ExportMenu
      fileName={`${league.name} - ${t('title')}`}
      loadTable={() => ({
        header: [t('match:referee'), t('signIn:email'), t('load'), t('unplayed')],
        rows: referees.map((referee) => [
          referee.displayName,
          referee.email,
          referee.matchCount,
          referee.unplayedMatchCount,
        ]),
      })}
    />
  );
}

import type { Venue } from '@league/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ExportMenu } from '../../ui/ExportMenu';

export function VenueExportMenu({ venues }: { venues: Venue[] }): ReactNode {
  const { t } = useTranslation('venues');
  const league = useLeague();
  return (
    <ExportMenu
      fileName={`${league.name} - ${t('title')}`}
      loadTable={() => ({
        header: [t('name'), t('address'), t('matches')],
        rows: venues.map(({ name, address, matchCount }) => [name, address, matchCount]),
      })}
    />
  );
}

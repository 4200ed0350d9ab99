import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { PageHeader } from '../../../ui/PageHeader';
import { AuditLog } from './AuditLog';
import { DeleteLeagueCard } from './DeleteLeagueCard';
import { DetailsForm } from './DetailsForm';
import { OrganizersCard } from './OrganizersCard';
import { SettingsExportMenu } from './SettingsExportMenu';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <>
      <PageHeader title={t('pages.settings')} subtitle={useLeague().name}>
        <SettingsExportMenu />
      </PageHeader>
      <DetailsForm />
      <OrganizersCard />
      <AuditLog />
      <DeleteLeagueCard />
    </>
  );
}

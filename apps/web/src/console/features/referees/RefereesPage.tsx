import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Flag, Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { AddRefereesModal } from './AddRefereesForm';
import { AssignRefereesButton } from './AssignRefereesButton';
import { RefereesExportMenu } from './RefereesExportMenu';
import { RefereeTable } from './RefereeTable';
import { UpcomingAssignments } from './UpcomingAssignments';
import { useRefereesQuery } from './use-referees';

export function RefereesPage(): ReactNode {
  const { t } = useTranslation('referees');
  const { season } = useLeague();
  const query = useRefereesQuery();
  const referees = query.data ?? [];
  const refereeCount = referees.length;
  const [isAdding, addDialog] = useDisclosure();
  const [selectedId, setSelectedId] = useState('');
  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={refereeCount > 0 ? t('refereeCount', { count: refereeCount }) : season}
      >
        {refereeCount > 0 && (
          <>
            <RefereesExportMenu referees={referees} />
            <AssignRefereesButton />
            <Button leftSection={<Plus size={16} />} onClick={addDialog.open}>
              {t('add')}
            </Button>
          </>
        )}
      </PageHeader>
      <QueryView query={query}>
        {() =>
          referees.length === 0 ? (
            <EmptyState icon={Flag} title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button onClick={addDialog.open}>{t('add')}</Button>
            </EmptyState>
          ) : (
            <>
              <RefereeTable referees={referees} onShowMatches={setSelectedId} />
              <UpcomingAssignments
                referees={referees}
                selectedId={selectedId}
                onSelect={setSelectedId}
              />
            </>
          )
        }
      </QueryView>
      {isAdding && <AddRefereesModal onClose={addDialog.close} />}
    </>
  );
}

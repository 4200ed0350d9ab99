import { getDisciplineEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Gavel, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { AddSanctionModal } from './AddSanctionModal';
import { DisciplineExportMenu } from './DisciplineExportMenu';
import { DisciplineSections } from './DisciplineSections';

export function DisciplinePage(): ReactNode {
  const { t } = useTranslation(['consoleDiscipline', 'consoleShell', 'standings']);
  const league = useLeague();
  const [isAdding, addModal] = useDisclosure();
  const query = useApiQuery(getDisciplineEndpoint, { params: { id: league.id } });
  const players = query.data?.players ?? [];

  return (
    <>
      <PageHeader
        title={t('consoleShell:pages.discipline')}
        subtitle={t('rule', { count: league.yellowsForSuspension })}
      >
        {players.length > 0 && (
          <>
            <DisciplineExportMenu players={players} />
            <Button leftSection={<Plus size={16} />} onClick={addModal.open}>
              {t('add.title')}
            </Button>
          </>
        )}
      </PageHeader>
      <QueryView query={query}>
        {() =>
          players.length === 0 ? (
            <EmptyState icon={Gavel} title={t('noPlayersTitle')} message={t('noPlayersMessage')}>
              <ButtonLink to="/leagues/$leagueId/teams" params={{ leagueId: league.id }}>
                {t('goToTeams')}
              </ButtonLink>
            </EmptyState>
          ) : (
            <DisciplineSections players={players} />
          )
        }
      </QueryView>
      {isAdding && <AddSanctionModal players={players} onClose={addModal.close} />}
    </>
  );
}

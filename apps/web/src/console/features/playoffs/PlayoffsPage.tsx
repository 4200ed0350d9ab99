import { getPlayoffsEndpoint, removeKnockoutEndpoint } from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import { Trophy } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BracketView } from '../../../shared/bracket/BracketView';
import type { MatchLinkProps } from '../../../shared/bracket/TieCard';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ExportMenu } from '../../ui/ExportMenu';
import { FormModal } from '../../ui/FormModal';
import { ButtonLink, TextLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView } from '../../ui/QueryView';
import { useToast } from '../../ui/use-toast';
import { buildBracketExport } from './export-tables';
import { GroupsSection } from './GroupsSection';
import { NextSeasonModal } from './NextSeasonModal';

const POLLING_INTERVAL_MS = 15_000;

function MatchLink({ matchId, children }: MatchLinkProps): ReactNode {
  const params = { leagueId: useLeague().id, matchId };
  return (
    <TextLink inherit to="/leagues/$leagueId/matches/$matchId" params={params}>
      {children}
    </TextLink>
  );
}

function RemoveBracketModal({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('playoffs');
  const { showToast } = useToast();
  const { id } = useLeague();
  const mutation = useApiMutation(removeKnockoutEndpoint, {
    onSuccess() {
      showToast(t('remove.done'));
      onClose();
    },
  });
  return (
    <FormModal
      title={t('remove.action')}
      description={t('remove.description')}
      submitLabel={t('remove.action')}
      isDestructive
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params: { id } })}
      onClose={onClose}
    />
  );
}

export function PlayoffsPage(): ReactNode {
  const { t, i18n } = useTranslation(['playoffs', 'bracket']);
  const league = useLeague();
  const [dialog, setDialog] = useState<'remove' | 'nextSeason' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const query = useApiQuery(
    getPlayoffsEndpoint,
    { params: { id: league.id } },
    { refetchInterval: POLLING_INTERVAL_MS },
  );
  const bracket = query.data?.bracket;
  const { nextSeason } = league;

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        {bracket && (
          <ExportMenu
            sources={[
              { title: t('bracket:title'), loadTable: () => buildBracketExport(i18n, bracket) },
            ]}
          />
        )}
        {bracket && !bracket.hasStarted && (
          <Button variant="default" onClick={() => setDialog('remove')}>
            {t('remove.action')}
          </Button>
        )}
        {nextSeason ? (
          <ButtonLink to="/leagues/$leagueId/teams" params={{ leagueId: nextSeason.id }}>
            {t('bracket:nextSeason', nextSeason)}
          </ButtonLink>
        ) : (
          <Button
            variant={bracket?.champion ? 'filled' : 'default'}
            onClick={() => setDialog('nextSeason')}
          >
            {t('nextSeason.action')}
          </Button>
        )}
      </PageHeader>
      <QueryView query={query}>
        {(playoffs) => (
          <>
            {bracket ? (
              <BracketView bracket={bracket} league={league} MatchLink={MatchLink} />
            ) : (
              <EmptyState icon={Trophy} title={t('emptyTitle')} message={t('emptyMessage')}>
                <ButtonLink to="/leagues/$leagueId/playoffs/setup" params={{ leagueId: league.id }}>
                  {t('setup.title')}
                </ButtonLink>
              </EmptyState>
            )}
            {!league.isKnockoutOnly && league.teams.length > 1 && (
              <GroupsSection playoffs={playoffs} />
            )}
          </>
        )}
      </QueryView>
      {dialog === 'remove' && <RemoveBracketModal onClose={closeDialog} />}
      {dialog === 'nextSeason' && (
        <NextSeasonModal isBracketUndecided={bracket?.champion === null} onClose={closeDialog} />
      )}
    </>
  );
}

import {
  getPlayoffsEndpoint,
  listLeagueRoundsEndpoint,
  listVenuesEndpoint,
  type LeagueRound,
  type Playoffs,
  type Venue,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { Checkbox, NumberInput, Paper, SimpleGrid } from '@mantine/core';
import { Navigate } from '@tanstack/react-router';
import { Shield } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../../shell/league-context';
import { EmptyState } from '../../../ui/EmptyState';
import { BackLink, ButtonLink } from '../../../ui/links';
import { PageHeader, SectionHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { buildKnockoutPlan, createKnockoutDraft, type DraftFieldsProps } from './knockout-draft';
import { KnockoutPreview } from './KnockoutPreview';
import { RoundFields } from './RoundFields';
import { SeedingFields } from './SeedingFields';

function PlayerRuleFields({ draft, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation('playoffs');
  return (
    <>
      <SectionHeader title={t('setup.rules')} />
      <Paper p="md">
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Checkbox
            label={t('setup.resetsYellows')}
            description={t('setup.resetsYellowsHint')}
            checked={draft.resetsYellowsForKnockout}
            onChange={(event) => onChange({ resetsYellowsForKnockout: event.target.checked })}
          />
          <NumberInput
            label={t('setup.minAppearances')}
            description={t('setup.minAppearancesHint')}
            min={0}
            max={LIMITS.knockoutAppearances}
            clampBehavior="strict"
            defaultValue={draft.minKnockoutAppearances}
            onChange={(value) => onChange({ minKnockoutAppearances: Number(value) })}
          />
        </SimpleGrid>
      </Paper>
    </>
  );
}

interface KnockoutEditorProps {
  playoffs: Playoffs;
  /** Undefined in a knockout-only cup. */
  lastRound: LeagueRound | undefined;
  venues: Venue[];
}

function KnockoutEditor({ playoffs, lastRound, venues }: KnockoutEditorProps): ReactNode {
  const { timeZone } = useLeague();
  const teams = useActiveTeams();
  const [draft, setDraft] = useState(() =>
    createKnockoutDraft(playoffs, teams, lastRound, venues, timeZone),
  );
  const plan = useMemo(() => buildKnockoutPlan(draft, timeZone), [draft, timeZone]);
  const fieldProps: DraftFieldsProps = {
    draft,
    onChange: (changes) => setDraft({ ...draft, ...changes }),
  };
  return (
    <>
      <SeedingFields {...fieldProps} />
      <RoundFields {...fieldProps} />
      {lastRound && <PlayerRuleFields {...fieldProps} />}
      <KnockoutPreview plan={plan} />
    </>
  );
}

function SetupContent(): ReactNode {
  const { t } = useTranslation(['playoffs', 'scheduleGenerator']);
  const { id } = useLeague();
  const teams = useActiveTeams();
  const playoffsQuery = useApiQuery(getPlayoffsEndpoint, { params: { id } });
  const roundsQuery = useApiQuery(listLeagueRoundsEndpoint, { params: { id } });
  const venuesQuery = useApiQuery(listVenuesEndpoint, { params: { id } });
  const params = { leagueId: id };

  if (playoffsQuery.data?.bracket)
    return <Navigate to="/leagues/$leagueId/playoffs" params={params} replace />;
  if (teams.length < 2) {
    return (
      <EmptyState
        icon={Shield}
        title={t('scheduleGenerator:tooFewTeamsTitle')}
        message={t('tooFewTeams')}
      >
        <ButtonLink to="/leagues/$leagueId/teams" params={params}>
          {t('scheduleGenerator:addTeams')}
        </ButtonLink>
      </EmptyState>
    );
  }
  return (
    <QueryView query={playoffsQuery}>
      {(playoffs) => (
        <QueryView query={roundsQuery}>
          {({ rounds }) => (
            <QueryView query={venuesQuery}>
              {({ venues }) => (
                <KnockoutEditor
                  key={rounds.length}
                  playoffs={playoffs}
                  lastRound={rounds.at(-1)}
                  venues={venues}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

export function KnockoutSetupPage(): ReactNode {
  const { t } = useTranslation('playoffs');
  const params = { leagueId: useLeague().id };
  return (
    <>
      <BackLink to="/leagues/$leagueId/playoffs" params={params}>
        {t('title')}
      </BackLink>
      <PageHeader title={t('setup.title')} />
      <SetupContent />
    </>
  );
}

import { getSchedulePlanEndpoint, listVenuesEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Shield } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { ButtonLink } from '../../ui/links';
import { QueryView } from '../../ui/QueryView';
import { PlanEditor } from './generator/PlanEditor';

/** The whole flow from plan to published season, for a page or a step of the first run. */
export function ScheduleGenerator({ onPublished }: { onPublished(): void }): ReactNode {
  const { t } = useTranslation('scheduleGenerator');
  const { id } = useLeague();
  const planQuery = useApiQuery(getSchedulePlanEndpoint, { params: { id } }, { gcTime: 0 });
  const venuesQuery = useApiQuery(listVenuesEndpoint, { params: { id } });
  const teamCount = useActiveTeams().length;

  if (teamCount < 2) {
    return (
      <EmptyState icon={Shield} title={t('tooFewTeamsTitle')} message={t('tooFewTeamsMessage')}>
        <ButtonLink to="/leagues/$leagueId/teams" params={{ leagueId: id }}>
          {t('addTeams')}
        </ButtonLink>
      </EmptyState>
    );
  }
  return (
    <QueryView query={planQuery}>
      {({ plan }) => (
        <QueryView query={venuesQuery}>
          {({ venues }) => (
            <PlanEditor
              publishedPlan={plan}
              teamCount={teamCount}
              venueNames={venues.map((venue) => venue.name)}
              onPublished={onPublished}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

import { useNavigate, useSearch } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ButtonLink } from '../../ui/links';
import { ImportWizard } from './ImportWizard';

const ROUTE_PATH = '/leagues/$leagueId/import';
const NEXT_PAGES = {
  matches: { path: '/leagues/$leagueId/fixtures', labelKey: 'done.seeSchedule' },
  roster: { path: '/leagues/$leagueId/teams', labelKey: 'done.seeTeams' },
} as const;

export function ImportPage(): ReactNode {
  const { t } = useTranslation('imports');
  const leagueId = useLeague().id;
  const { kind = 'matches' } = useSearch({ from: ROUTE_PATH });
  const navigate = useNavigate({ from: ROUTE_PATH });
  const { path, labelKey } = NEXT_PAGES[kind];
  return (
    <ImportWizard
      kind={kind}
      nextLink={
        <ButtonLink to={path} params={{ leagueId }}>
          {t(labelKey)}
        </ButtonLink>
      }
      onKindChange={(value) => void navigate({ search: { kind: value }, replace: true })}
    />
  );
}

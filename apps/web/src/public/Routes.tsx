import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchPage } from './match/MatchPage';
import { UnavailableState } from './ui/QueryView';

// The match page is opened at the pitch on a weak signal, so it loads none of the others' code.
const DeleteAccountPage = lazy(() => import('./delete-account/DeleteAccountPage'));
const InvitePage = lazy(() => import('./invite/InvitePage'));
const LeaguePage = lazy(() => import('./league/LeaguePage'));
const LegalPage = lazy(() => import('./legal/LegalPage'));
const StartPage = lazy(() => import('./start/StartPage'));
const TeamPage = lazy(() => import('./team/TeamPage'));

/** Links load a new document, so each page has the server's title and status, and no router. */
export function Routes({ pathname }: { pathname: string }): ReactNode {
  const { t } = useTranslation('publicPages');
  const [, section, ...idSegments] = pathname.split('/');
  const id = idSegments.join('/');
  switch (id ? `/${section}/:id` : pathname) {
    case '/':
      return <StartPage />;
    case '/delete-account':
      return <DeleteAccountPage />;
    case '/join/:id':
      return <InvitePage code={id} />;
    case '/leagues/:id':
      return <LeaguePage leagueId={id} />;
    case '/matches/:id':
      return <MatchPage matchId={id} />;
    case '/privacy':
      return <LegalPage name="privacy" />;
    case '/teams/:id':
      return <TeamPage teamId={id} />;
    case '/terms':
      return <LegalPage name="terms" />;
    default:
      return <UnavailableState message={t('unknownPage')} />;
  }
}

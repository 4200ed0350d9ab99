import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitePage } from './invite/InvitePage';
import { LeaguePage } from './league/LeaguePage';
import { LegalPage } from './legal/LegalPage';
import { MatchPage } from './match/MatchPage';
import { StartPage } from './start/StartPage';
import { TeamPage } from './team/TeamPage';
import { UnavailableState } from './ui/QueryView';

/** Links load a new document, so each page has the server's title and status, and no router. */
export function Routes({ pathname }: { pathname: string }): ReactNode {
  const { t } = useTranslation('publicPages');
  const [, section, ...idSegments] = pathname.split('/');
  const id = idSegments.join('/');
  switch (id ? `/${section}/:id` : pathname) {
    case '/':
      return <StartPage />;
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

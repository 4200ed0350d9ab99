import type { MatchDetail } from '@league/api';
import { useLiveMatch, type LiveMatch } from '@league/api/react';
import { hasMatchStarted } from '@league/domain';
import {
  formatDate,
  formatMatchNotices,
  formatMatchTitle,
  formatStaleRefereeNotice,
} from '@league/locales';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KitHeader } from '../ui/KitHeader';
import { Notice, OfflineNotice } from '../ui/Notice';
import { PageSkeleton, QueryView } from '../ui/QueryView';
import { FormAndMeetings, MatchDetails } from './MatchDetails';
import { Scoreboard } from './Scoreboard';
import { Timeline } from './Timeline';

interface LiveMatchProps extends LiveMatch {
  match: MatchDetail;
}

function ConnectionNotice({ match, query, isDisconnected }: LiveMatchProps): ReactNode {
  const { t, i18n } = useTranslation('matchLive');
  if (query.error) return <OfflineNotice query={query} />;
  const refereeNotice = formatStaleRefereeNotice(i18n, match, query.dataUpdatedAt);
  if (refereeNotice) return <Notice>{refereeNotice}</Notice>;
  const time = formatDate(query.dataUpdatedAt, 'time', { language: i18n.language });
  return isDisconnected && <Notice>{t('reconnecting', { time })}</Notice>;
}

function MatchContent({ match, ...live }: LiveMatchProps): ReactNode {
  const { t, i18n } = useTranslation();
  const title = formatMatchTitle(i18n, match);
  const hasStarted = hasMatchStarted(match.status);
  useEffect(() => {
    document.title = `${title} · ${t('appName')}`;
  }, [t, title]);

  return (
    <>
      <KitHeader kit={match.homeTeam.kit} awayKit={match.awayTeam.kit}>
        <h1 className="visually-hidden" aria-live="polite" aria-atomic>
          {title}
        </h1>
        <Scoreboard match={match} />
      </KitHeader>
      <div className="container page columns">
        <div className="stack">
          <ConnectionNotice match={match} {...live} />
          {formatMatchNotices(i18n, match).map((notice) => (
            <Notice key={notice}>{notice}</Notice>
          ))}
          {hasStarted ? <Timeline match={match} /> : <MatchDetails match={match} />}
        </div>
        <div className="stack">
          {hasStarted && <MatchDetails match={match} />}
          <FormAndMeetings match={match} />
        </div>
      </div>
    </>
  );
}

export function MatchPage({ matchId }: { matchId: string }): ReactNode {
  const live = useLiveMatch(matchId);
  return (
    <QueryView query={live.query} skeleton={<PageSkeleton />}>
      {(match) => <MatchContent match={match} {...live} />}
    </QueryView>
  );
}

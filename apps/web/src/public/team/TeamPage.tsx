import {
  getLeagueEndpoint,
  getPublicCalendarPath,
  getSubscriptionLinks,
  getTeamEndpoint,
  listLeagueMatchesEndpoint,
  type MatchSummary,
  type TeamDetail,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { hasMatchEnded, selectLanguage } from '@league/domain';
import { CalendarDays } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { TeamForm } from '../../shared/TeamForm';
import { EmptyState } from '../ui/EmptyState';
import { KitHeader } from '../ui/KitHeader';
import { MatchSection } from '../ui/MatchRow';
import { Notice, OfflineNotice } from '../ui/Notice';
import { PageSkeleton, POLLING_OPTIONS, QueryView } from '../ui/QueryView';
import { Roster } from './Roster';
import classes from './team.module.css';

const COLLAPSED_MATCH_COUNT = 5;

function CollapsedMatches({
  title,
  matches,
}: {
  title: string;
  matches: MatchSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_MATCH_COUNT);
  return (
    <>
      <MatchSection title={title} matches={matches.slice(0, visibleCount)} />
      {matches.length > visibleCount && (
        <button className="button" onClick={() => setVisibleCount(Infinity)}>
          {t('seeAll')}
        </button>
      )}
    </>
  );
}

function isMatchOver({ status }: MatchSummary): boolean {
  return hasMatchEnded(status) || status === 'cancelled';
}

/** A shared link outlives its season. Renders nothing unless a later one has started. */
function NextSeasonLink({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation('bracket');
  const nextSeason = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } }).data?.nextSeason;
  if (!nextSeason) return null;
  return (
    <a className="button" href={`/leagues/${nextSeason.id}`}>
      {t('nextSeason', nextSeason)}
    </a>
  );
}

function TeamMatches({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation('team');
  const request = { params: { id: team.league.id }, query: { teamId: team.id } };
  const query = useApiQuery(listLeagueMatchesEndpoint, request, POLLING_OPTIONS);
  return (
    <QueryView query={query}>
      {({ items: matches }) => (
        <div className="stack">
          <OfflineNotice query={query} />
          <NextSeasonLink leagueId={team.league.id} />
          {team.isWithdrawn && <Notice>{t('withdrawn')}</Notice>}
          {matches.length === 0 && (
            <EmptyState
              icon={CalendarDays}
              title={t('noMatches')}
              message={t('noMatchesMessage')}
            />
          )}
          <CollapsedMatches
            title={t('upcoming')}
            matches={matches.filter((match) => !isMatchOver(match))}
          />
          <CollapsedMatches title={t('results')} matches={matches.filter(isMatchOver).reverse()} />
        </div>
      )}
    </QueryView>
  );
}

function CalendarLinks({ team }: { team: TeamDetail }): ReactNode {
  const { t, i18n } = useTranslation('calendar');
  const feedPath = getPublicCalendarPath(team.id, selectLanguage([i18n.language]));
  const links = getSubscriptionLinks(location.origin + feedPath);
  return (
    <>
      <h2>{t('add')}</h2>
      <div className="card padded stack">
        <p className="muted">{t('teamIntro', { name: team.name })}</p>
        <div className="buttons">
          <a className="button" href={links.webcal}>
            {t('destination.webcal')}
          </a>
          <a className="button" href={links.google}>
            {t('destination.google')}
          </a>
        </div>
      </div>
    </>
  );
}

export default function TeamPage({ teamId }: { teamId: string }): ReactNode {
  const query = useApiQuery(getTeamEndpoint, { params: { id: teamId } });
  return (
    <QueryView query={query} skeleton={<PageSkeleton />}>
      {(team) => (
        <>
          <KitHeader kit={team.kit}>
            <div className={classes.identity}>
              <Crest team={team} size={84} isOnKit />
              <div>
                <h1>{team.name}</h1>
                <a href={`/leagues/${team.league.id}`} className={classes.leagueLink}>
                  {team.league.name} · {team.league.season}
                </a>
                {team.form.length > 0 && (
                  <div className={classes.form}>
                    <TeamForm results={team.form} />
                  </div>
                )}
              </div>
            </div>
          </KitHeader>
          <div className="container page columns">
            <TeamMatches team={team} />
            <div className="stack">
              <CalendarLinks team={team} />
              <Roster team={team} />
            </div>
          </div>
        </>
      )}
    </QueryView>
  );
}

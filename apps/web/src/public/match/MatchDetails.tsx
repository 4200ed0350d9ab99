import { getMatchPreviewEndpoint, type MatchSummary, type TeamSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { hasMatchStarted, listTeamResults } from '@league/domain';
import { formatKickoff } from '@league/locales';
import { CalendarDays, ListOrdered, MapPin, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { TeamForm } from '../../shared/TeamForm';
import { MatchSection } from '../ui/MatchRow';
import { QueryView } from '../ui/QueryView';
import classes from './match.module.css';

function getDirectionsUrl({ name, address }: NonNullable<MatchSummary['venue']>): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(address ?? name)}`;
}

export function MatchDetails({ match }: { match: MatchSummary }): ReactNode {
  const { t, i18n } = useTranslation(['common', 'match', 'standings']);
  const { venue, referee, league } = match;
  return (
    <div className="card">
      {match.status !== 'postponed' && (
        <div className="row">
          <CalendarDays aria-hidden size={18} className="muted" />
          <p className={classes.kickoff}>{formatKickoff(i18n, match)}</p>
        </div>
      )}
      {venue && (
        <a className="row" href={getDirectionsUrl(venue)}>
          <MapPin aria-hidden size={18} className="muted" />
          <span className="grow">{venue.name}</span>
          <span className="link">{t('directions')}</span>
        </a>
      )}
      {referee?.displayName && (
        <div className="row">
          <UserRound aria-hidden size={18} className="muted" />
          {t('match:referee')} · {referee.displayName}
        </div>
      )}
      <a className="row" href={`/leagues/${league.id}?tab=standings`}>
        <ListOrdered aria-hidden size={18} className="muted" />
        <span className="grow">{league.name}</span>
        <span className="link">{t('standings:title')}</span>
      </a>
    </div>
  );
}

function FormRow({ team, matches }: { team: TeamSummary; matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation('matchLive');
  return (
    <a href={`/teams/${team.id}`} className="row">
      <Crest team={team} />
      <span className="grow">{team.name}</span>
      {matches.length > 0 ? (
        <TeamForm results={listTeamResults(matches, team.id)} />
      ) : (
        <small>{t('noForm')}</small>
      )}
    </a>
  );
}

export function FormAndMeetings({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation(['matchLive', 'standings']);
  const query = useApiQuery(getMatchPreviewEndpoint, { params: { id: match.id } });
  return (
    <QueryView query={query}>
      {({ form, meetings }) => (
        <>
          <h2>{t(hasMatchStarted(match.status) ? 'formBefore' : 'standings:form')}</h2>
          <div className="card">
            <FormRow team={match.homeTeam} matches={form.home} />
            <FormRow team={match.awayTeam} matches={form.away} />
          </div>
          <MatchSection title={t('meetings')} matches={meetings} />
        </>
      )}
    </QueryView>
  );
}

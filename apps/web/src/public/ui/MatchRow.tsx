import type { MatchSummary } from '@league/api';
import { useNow } from '@league/api/react';
import {
  hasMatchEnded,
  hasMatchStarted,
  hasTeamLost,
  isMatchCalledOff,
  isMatchInPlay,
  type TeamSide,
} from '@league/domain';
import { formatDate, formatLiveMinute } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import classes from './ui.module.css';

const TICK_INTERVAL_MS = 5000;

export function LiveMinute({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  const nowMs = useNow(TICK_INTERVAL_MS);
  return <strong className={classes.liveMinute}>{formatLiveMinute(i18n, match, nowMs)}</strong>;
}

function TeamLine({ match, side }: { match: MatchSummary; side: TeamSide }): ReactNode {
  const shootoutScore = match[`${side}ShootoutScore`];
  const hasLost = hasMatchEnded(match.status) && hasTeamLost(match, side);
  return (
    <div className={`${classes.teamLine} ${hasLost ? 'muted' : ''}`}>
      <Crest team={match[`${side}Team`]} />
      <span className="grow">{match[`${side}Team`].name}</span>
      {shootoutScore !== null && <small>({shootoutScore})</small>}
      {hasMatchStarted(match.status) && (
        <span className={`numeral ${classes.score}`} data-live={isMatchInPlay(match.status)}>
          {match[`${side}Score`]}
        </span>
      )}
    </div>
  );
}

function MatchStatus({ match }: { match: MatchSummary }): ReactNode {
  const { t, i18n } = useTranslation('match');
  const { status, outcome, kickoffAt } = match;
  if (isMatchInPlay(status)) return <LiveMinute match={match} />;
  if (isMatchCalledOff(status)) {
    return <strong className={classes.unplayed}>{t(`status.${status}`)}</strong>;
  }
  const locale = { language: i18n.language, timeZone: match.league.timeZone };
  const hasEnded = hasMatchEnded(status);
  return (
    <>
      <strong>
        {hasEnded ? t(`shortOutcome.${outcome}`) : formatDate(kickoffAt, 'time', locale)}
      </strong>
      <small>{formatDate(kickoffAt, hasEnded ? 'dayMonth' : 'shortDate', locale)}</small>
    </>
  );
}

/** One row of a `card`. */
export function MatchRow({ match }: { match: MatchSummary }): ReactNode {
  return (
    <a href={`/matches/${match.id}`} className={classes.matchRow}>
      <TeamLine match={match} side="home" />
      <TeamLine match={match} side="away" />
      <div className={classes.matchStatus}>
        <MatchStatus match={match} />
      </div>
    </a>
  );
}

/** A heading and a card for a `stack`. Renders nothing without matches. */
export function MatchSection({
  title,
  matches,
}: {
  title: string;
  matches: MatchSummary[];
}): ReactNode {
  if (matches.length === 0) return null;
  return (
    <>
      <h2>{title}</h2>
      <div className="card">
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </div>
    </>
  );
}

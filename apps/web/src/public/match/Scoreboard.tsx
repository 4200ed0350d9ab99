import type { MatchDetail, TeamSummary } from '@league/api';
import { hasMatchStarted, isMatchInPlay } from '@league/domain';
import {
  formatDate,
  formatMatchContext,
  formatMatchStatus,
  formatScore,
  formatScorers,
} from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { EventIcon } from '../../shared/EventIcon';
import { LiveMinute } from '../ui/MatchRow';
import classes from './match.module.css';

function TeamLink({ team }: { team: TeamSummary }): ReactNode {
  return (
    <a href={`/teams/${team.id}`} className={classes.team}>
      <Crest team={team} size={64} isOnKit />
      <span>{team.name}</span>
    </a>
  );
}

function ScorerList({ team, lines }: { team: TeamSummary; lines: string[] }): ReactNode {
  return (
    <ul aria-label={team.name}>
      {lines.map((line, index) => (
        <li key={index}>{line}</li>
      ))}
    </ul>
  );
}

function formatScoreOrKickoff(match: MatchDetail, language: string): string {
  if (hasMatchStarted(match.status)) return formatScore(match);
  if (match.status !== 'scheduled') return '–';
  return formatDate(match.kickoffAt, 'time', { language, timeZone: match.league.timeZone });
}

export function Scoreboard({ match }: { match: MatchDetail }): ReactNode {
  const { i18n } = useTranslation();
  const score = formatScoreOrKickoff(match, i18n.language);
  const homeScorers = formatScorers(i18n, match, 'home');
  const awayScorers = formatScorers(i18n, match, 'away');
  return (
    <div className={classes.scoreboard}>
      <a href={`/leagues/${match.league.id}?round=${match.round}`} className={classes.context}>
        {formatMatchContext(i18n, match)}
      </a>
      <TeamLink team={match.homeTeam} />
      <div className={classes.centre}>
        <span key={score} className={`numeral ${classes.score}`}>
          {score}
        </span>
        {isMatchInPlay(match.status) ? (
          <LiveMinute match={match} />
        ) : (
          formatMatchStatus(i18n, match)
        )}
      </div>
      <TeamLink team={match.awayTeam} />
      {homeScorers.length + awayScorers.length > 0 && (
        <div className={classes.scorers}>
          <ScorerList team={match.homeTeam} lines={homeScorers} />
          <EventIcon type="goal" />
          <ScorerList team={match.awayTeam} lines={awayScorers} />
        </div>
      )}
    </div>
  );
}

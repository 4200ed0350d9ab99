import type { MatchDetail, TeamSummary } from '@league/api';
import { isMatchInPlay } from '@league/domain';
import {
  formatMatchContext,
  formatMatchStatus,
  formatScoreOrKickoff,
  summarizeScorers,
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

function ScorerList({
  team,
  lines,
}: {
  team: TeamSummary;
  lines: ReturnType<typeof summarizeScorers>;
}): ReactNode {
  return (
    <ul aria-label={team.name}>
      {lines.map(({ name, goals }, index) => (
        <li key={index}>{`${name} ${goals}`}</li>
      ))}
    </ul>
  );
}

export function Scoreboard({ match }: { match: MatchDetail }): ReactNode {
  const { i18n } = useTranslation();
  const score = formatScoreOrKickoff(i18n, match);
  const homeScorers = summarizeScorers(i18n, match, 'home');
  const awayScorers = summarizeScorers(i18n, match, 'away');
  return (
    <div className={classes.scoreboard}>
      <a href={`/leagues/${match.league.id}?round=${match.round}`} className={classes.context}>
        {formatMatchContext(i18n, match)}
      </a>
      <TeamLink team={match.homeTeam} />
      <div className={classes.center}>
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

import type { BracketSide, BracketTie } from '@league/api';
import { isMatchInPlay } from '@league/domain';
import { formatLegName, formatLegStatus, formatSideName, formatTieDecision } from '@league/locales';
import { Shield } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../Crest';
import classes from './bracket.module.css';

export interface MatchLinkProps {
  matchId: string;
  children: ReactNode;
}

export interface TieOptions {
  timeZone: string;
  /** Left out in a preview, which has no matches. */
  MatchLink?: ComponentType<MatchLinkProps>;
}

function SideRow({ side, tie }: { side: BracketSide; tie: BracketTie }): ReactNode {
  const { t, i18n } = useTranslation('bracket');
  const { team, seed, isWinner, aggregateScore, shootoutScore } = side;
  const isActive = team !== null && (isWinner || tie.decidedBy === null);
  const legScores = tie.legs.length > 1 ? side.legScores : [];
  return (
    <div className={classes.side} data-active={isActive} data-winner={isWinner}>
      <span className={classes.number} title={seed ? t('seed', { seed }) : undefined}>
        {seed}
      </span>
      {team ? (
        <Crest team={team} />
      ) : (
        <Shield size={22} strokeWidth={1} className={classes.emptyCrest} />
      )}
      <span className={classes.name}>{formatSideName(i18n, side)}</span>
      {legScores.map((score, index) => (
        <span key={index} className={classes.number} title={formatLegName(i18n, index + 1)}>
          {score}
        </span>
      ))}
      {aggregateScore !== null && (
        <span className={`numeral ${classes.score}`}>
          {aggregateScore}
          {shootoutScore !== null && ` (${shootoutScore})`}
        </span>
      )}
    </div>
  );
}

export function TieCard({ tie, timeZone, MatchLink }: TieOptions & { tie: BracketTie }): ReactNode {
  const { t, i18n } = useTranslation('match');
  const [home, away] = tie.sides.map((side) => formatSideName(i18n, side));
  const decision = formatTieDecision(i18n, tie);
  return (
    <article className={classes.tie} aria-label={t('versus', { home, away })}>
      <div className={classes.sides}>
        {tie.sides.map((side, index) => (
          <SideRow key={index} side={side} tie={tie} />
        ))}
        {decision && <div className={classes.decision}>{decision}</div>}
      </div>
      <div className={classes.legs}>
        {tie.legs.map((leg) => {
          const isLive = leg.match && isMatchInPlay(leg.match.status);
          const label = (
            <>
              {tie.legs.length > 1 && <b>{formatLegName(i18n, leg.leg)}</b>}
              <span className={isLive ? classes.live : undefined}>
                {formatLegStatus(i18n, leg, timeZone)}
              </span>
            </>
          );
          if (!leg.match || !MatchLink) return <div key={leg.leg}>{label}</div>;
          return (
            <MatchLink key={leg.leg} matchId={leg.match.id}>
              {label}
            </MatchLink>
          );
        })}
      </div>
    </article>
  );
}

import type { Bracket, BracketTie, League, TeamSummary } from '@league/api';
import { formatBracketRoundName } from '@league/locales';
import { getKitGradient } from '@league/theme';
import { Trophy } from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../Crest';
import classes from './bracket.module.css';
import { TieCard, type TieOptions } from './TieCard';

function ChampionCard({ team, season }: { team: TeamSummary; season: string }): ReactNode {
  const { t } = useTranslation('bracket');
  const title = t('champion', { season });
  const background = `linear-gradient(100deg, ${getKitGradient(team.kit).join()})`;
  return (
    <section className={classes.champion} style={{ background }} aria-label={title}>
      <Crest team={team} size={72} isOnKit />
      <div>
        <div className={classes.championTitle}>
          <Trophy size={16} />
          {title}
        </div>
        <div className={`numeral ${classes.championName}`}>{team.name}</div>
      </div>
    </section>
  );
}

interface RoundColumnProps extends TieOptions {
  name: string;
  ties: BracketTie[];
  className: string | undefined;
}

function RoundColumn({ name, ties, className, ...options }: RoundColumnProps): ReactNode {
  return (
    <section className={`${classes.round} ${className}`} aria-label={name}>
      <h2>{name}</h2>
      <div className={classes.ties}>
        {ties.map((tie) => (
          <div key={tie.position} className={classes.cell}>
            <TieCard tie={tie} {...options} />
          </div>
        ))}
      </div>
    </section>
  );
}

/** No line leads to a reseeded round, because its pairings do not follow from positions. */
function getLineClasses(rounds: Bracket['rounds'], index: number): string {
  const hasIncomingLines = index > 0 && rounds[index]?.isReseeded === false;
  const hasOutgoingLines = rounds[index + 1]?.isReseeded === false;
  return [
    hasIncomingLines && classes.hasIncomingLines,
    hasOutgoingLines && classes.hasOutgoingLines,
  ]
    .filter(Boolean)
    .join(' ');
}

interface BracketViewProps extends Pick<TieOptions, 'MatchLink'> {
  bracket: Bracket;
  league: League;
}

export function BracketView({ bracket, league, MatchLink }: BracketViewProps): ReactNode {
  const { t, i18n } = useTranslation(['bracket', 'match']);
  const { rounds, thirdPlace, champion } = bracket;
  const options = { timeZone: league.timeZone, MatchLink };
  return (
    <>
      {champion && <ChampionCard team={champion} season={league.season} />}
      <div className={classes.scroller} role="group" aria-label={t('title')} tabIndex={0}>
        <div
          className={classes.bracket}
          style={{ '--round-count': rounds.length } as CSSProperties}
        >
          {rounds.map((round, index) => (
            <RoundColumn
              key={round.teamCount}
              name={formatBracketRoundName(i18n, round)}
              ties={round.ties}
              className={getLineClasses(rounds, index)}
              {...options}
            />
          ))}
          {thirdPlace && (
            <RoundColumn
              name={t('match:round.thirdPlace')}
              ties={[thirdPlace]}
              className={classes.thirdPlace}
              {...options}
            />
          )}
        </div>
      </div>
    </>
  );
}

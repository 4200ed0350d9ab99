import type { TeamDetail } from '@league/api';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPortrait } from '../../shared/Crest';
import { EventIcon } from '../../shared/EventIcon';
import classes from './team.module.css';

function EventCount({
  type,
  count,
}: {
  type: 'goal' | 'yellow' | 'red';
  count: number;
}): ReactNode {
  const { t } = useTranslation('match');
  if (count === 0) return null;
  return (
    <span role="img" aria-label={`${t(`event.${type}`)}: ${count}`} className={classes.count}>
      <EventIcon type={type} size={15} />
      {count}
    </span>
  );
}

export function Roster({ team }: { team: TeamDetail }): ReactNode {
  const { t, i18n } = useTranslation('roster');
  return (
    <>
      <h2>{t('title')}</h2>
      <ul className="card">
        {team.roster.map((player) => (
          <li key={player.playerId} className="row">
            <span className={`numeral ${classes.shirtNumber}`}>{player.shirtNumber}</span>
            <PlayerPortrait
              kit={team.kit}
              shirtNumber={player.shirtNumber}
              photoUrl={player.photoUrl}
              size={32}
            />
            <span className="grow">
              {formatPlayerName(i18n, player.displayName, player.shirtNumber)}
              {player.isCaptain && <small>{t('captain')}</small>}
              {player.isSuspended && <small className={classes.suspended}>{t('suspended')}</small>}
            </span>
            <EventCount type="goal" count={player.goalCount} />
            <EventCount type="yellow" count={player.yellowCardCount} />
            <EventCount type="red" count={player.redCardCount} />
          </li>
        ))}
        {team.roster.length === 0 && <li className="row muted">{t('emptyMessage')}</li>}
      </ul>
    </>
  );
}

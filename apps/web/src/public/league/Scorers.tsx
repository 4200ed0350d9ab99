import { listScorersEndpoint, type Scorer } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import { Goal } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPortrait } from '../../shared/Crest';
import { EmptyState } from '../ui/EmptyState';
import { NextPageButton } from '../ui/NextPageButton';
import { OfflineNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import classes from './league.module.css';

function ScorerRow({ scorer }: { scorer: Scorer }): ReactNode {
  const { t, i18n } = useTranslation('league');
  const { team, shirtNumber, photoUrl, goalCount } = scorer;
  return (
    <a href={`/teams/${team.id}`} className="row">
      <span className={`muted ${classes.position}`}>{scorer.position}</span>
      <PlayerPortrait kit={team.kit} shirtNumber={shirtNumber} photoUrl={photoUrl} />
      <span className="grow">
        <strong>{formatPlayerName(i18n, scorer.displayName, shirtNumber)}</strong>
        <small>{team.name}</small>
      </span>
      <span
        role="img"
        aria-label={t('scorers.goalCount', { count: goalCount })}
        className={`numeral ${classes.goalCount}`}
      >
        {goalCount}
      </span>
    </a>
  );
}

export function Scorers({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation('league');
  const query = useApiPagedQuery(listScorersEndpoint, { params: { id: leagueId } });
  return (
    <QueryView query={query}>
      {(scorers) =>
        scorers.length === 0 ? (
          <EmptyState
            icon={Goal}
            title={t('scorers.emptyTitle')}
            message={t('scorers.emptyMessage')}
          />
        ) : (
          <div className="stack">
            <ol className="card">
              {scorers.map((scorer) => (
                <li key={scorer.playerId}>
                  <ScorerRow scorer={scorer} />
                </li>
              ))}
            </ol>
            <OfflineNotice query={query} />
            <NextPageButton query={query} />
          </div>
        )
      }
    </QueryView>
  );
}

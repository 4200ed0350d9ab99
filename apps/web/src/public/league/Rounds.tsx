import {
  listLeagueMatchesEndpoint,
  listLeagueRoundsEndpoint,
  type League,
  type LeagueRound,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatRoundName } from '@league/locales';
import { CalendarDays, ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { EmptyState } from '../ui/EmptyState';
import { MatchRow } from '../ui/MatchRow';
import { OfflineNotice } from '../ui/Notice';
import { POLLING_OPTIONS, QueryView } from '../ui/QueryView';
import { useSearchParameter } from '../ui/use-search-parameter';
import classes from './league.module.css';

interface RoundPickerProps {
  rounds: LeagueRound[];
  selectedRound: LeagueRound;
  onSelect(roundNumber: string): void;
}

function RoundPicker({ rounds, selectedRound, onSelect }: RoundPickerProps): ReactNode {
  const { t, i18n } = useTranslation('league');
  const previous = rounds[rounds.indexOf(selectedRound) - 1];
  const next = rounds[rounds.indexOf(selectedRound) + 1];
  return (
    <div className="card">
      <div className={classes.roundPicker}>
        <button
          aria-label={t('matches.previousRound')}
          disabled={!previous}
          onClick={() => onSelect(String(previous?.round))}
        >
          <ChevronLeft aria-hidden />
        </button>
        <select
          aria-label={t('matches.chooseRound')}
          value={selectedRound.round}
          onChange={(event) => onSelect(event.target.value)}
        >
          {rounds.map((round) => (
            <option key={round.round} value={round.round}>
              {formatRoundName(i18n, round)}
            </option>
          ))}
        </select>
        <button
          aria-label={t('matches.nextRound')}
          disabled={!next}
          onClick={() => onSelect(String(next?.round))}
        >
          <ChevronRight aria-hidden />
        </button>
      </div>
    </div>
  );
}

function RoundMatches({ league, round }: { league: League; round: LeagueRound }): ReactNode {
  const { t } = useTranslation('league');
  const request = { params: { id: league.id }, query: { round: round.round } };
  const query = useApiQuery(listLeagueMatchesEndpoint, request, POLLING_OPTIONS);
  const byeTeams = league.teams.filter((team) => round.byeTeamIds.includes(team.id));
  return (
    <QueryView query={query}>
      {({ items: matches }) => (
        <>
          <OfflineNotice query={query} />
          <div className="card">
            {matches.map((match) => (
              <MatchRow key={match.id} match={match} />
            ))}
            {byeTeams.map((team) => (
              <a key={team.id} href={`/teams/${team.id}`} className="row">
                <Crest team={team} />
                <span className="grow">{team.name}</span>
                <small>{t('matches.bye')}</small>
              </a>
            ))}
          </div>
        </>
      )}
    </QueryView>
  );
}

export function Rounds({ league }: { league: League }): ReactNode {
  const { t } = useTranslation('league');
  const [roundParameter, setRoundParameter] = useSearchParameter('round');
  const query = useApiQuery(listLeagueRoundsEndpoint, { params: { id: league.id } });
  return (
    <QueryView query={query}>
      {({ rounds, currentRound }) => {
        const roundNumber = Number(roundParameter) || currentRound;
        const selectedRound = rounds.find(({ round }) => round === roundNumber) ?? rounds[0];
        if (!selectedRound) {
          return (
            <EmptyState
              icon={CalendarDays}
              title={t('matches.emptyTitle')}
              message={t('matches.emptyMessage')}
            />
          );
        }
        return (
          <div className="stack">
            <RoundPicker
              rounds={rounds}
              selectedRound={selectedRound}
              onSelect={setRoundParameter}
            />
            <RoundMatches league={league} round={selectedRound} />
          </div>
        );
      }}
    </QueryView>
  );
}

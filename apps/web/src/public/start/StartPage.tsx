import type { LeagueListing } from '@league/api';
import { useLeagueSearch } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { COLORS } from '@league/theme';
import { ChevronRight, Search, Trophy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../shared/Crest';
import { StoreLinks } from '../ui/AppLinks';
import { EmptyState } from '../ui/EmptyState';
import { NextPageButton } from '../ui/NextPageButton';
import { OfflineNotice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { useSearchParameter } from '../ui/use-search-parameter';
import classes from './start.module.css';

function LeagueRow({ league }: { league: LeagueListing }): ReactNode {
  const { t } = useTranslation('league');
  return (
    <a href={`/leagues/${league.id}`} className="row">
      <span className={classes.emblem}>
        {league.sampleTeams.map((team) => (
          <Crest key={team.id} team={team} size={19} />
        ))}
        {league.sampleTeams.length === 0 && <Trophy aria-hidden size={22} />}
      </span>
      <span className="grow">
        <strong>{league.name}</strong>
        <small>{league.city}</small>
        <small>
          {league.season} · {t('teamCount', { count: league.teamCount })}
        </small>
      </span>
      <ChevronRight aria-hidden size={18} className="muted" />
    </a>
  );
}

function LeagueResults({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('discover');
  const { search, query } = useLeagueSearch(text);
  return (
    <section className="stack">
      <h2>{t(search ? 'results' : 'newest')}</h2>
      <QueryView query={query}>
        {(leagues) =>
          leagues.length === 0 ? (
            <EmptyState
              icon={Search}
              title={t(search ? 'noResultsTitle' : 'emptyTitle')}
              message={search ? t('noResultsMessage', { search }) : t('emptyMessage')}
            />
          ) : (
            <>
              <OfflineNotice query={query} />
              <div className="card">
                {leagues.map((league) => (
                  <LeagueRow key={league.id} league={league} />
                ))}
              </div>
              <NextPageButton query={query} />
            </>
          )
        }
      </QueryView>
    </section>
  );
}

export default function StartPage(): ReactNode {
  const { t } = useTranslation(['publicPages', 'discover']);
  const [text, setText] = useSearchParameter('search');
  return (
    <>
      <header className={classes.hero} style={{ backgroundColor: COLORS.light.primary }}>
        <div className="container stack">
          <h1>{t('start.title')}</h1>
          <p>{t('start.description')}</p>
          <label className={classes.search}>
            <Search aria-hidden size={20} className="muted" />
            <input
              type="search"
              aria-label={t('findLeague')}
              placeholder={t('start.searchPlaceholder')}
              maxLength={LIMITS.nameLength}
              value={text}
              onChange={(event) => setText(event.target.value)}
            />
          </label>
        </div>
      </header>
      <div className="container page columns">
        <LeagueResults text={text} />
        <div className={`stack ${classes.aside}`}>
          <section className="card padded stack">
            <strong>{t('start.playerTitle')}</strong>
            <p className="muted">{t('start.playerMessage')}</p>
            <StoreLinks />
          </section>
          <section className="card padded stack">
            <strong>{t('start.organizerTitle')}</strong>
            <p className="muted">{t('start.organizerMessage')}</p>
            <a className="button primary" href="/console">
              {t('start.openConsole')}
            </a>
          </section>
        </div>
      </div>
    </>
  );
}

import { getLeagueEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageSkeleton, QueryView } from '../ui/QueryView';
import { useSearchParameter } from '../ui/use-search-parameter';
import classes from './league.module.css';
import { Rounds } from './Rounds';
import { Scorers } from './Scorers';
import { Standings } from './Standings';

function LeagueContent({ league }: { league: League }): ReactNode {
  const { t } = useTranslation(['league', 'standings']);
  const [tabName, setTabName] = useSearchParameter('tab');
  const standings = <Standings leagueId={league.id} />;
  const matchesTab = {
    name: '',
    label: t('matches.title'),
    content: (
      <div className="columns">
        <Rounds league={league} />
        <div className={classes.aside}>{standings}</div>
      </div>
    ),
  };
  const tabs = [
    matchesTab,
    { name: 'standings', label: t('standings:title'), content: standings },
    { name: 'scorers', label: t('standings:scorers'), content: <Scorers leagueId={league.id} /> },
  ];
  const selectedTab = tabs.find((tab) => tab.name === tabName) ?? matchesTab;
  return (
    <>
      <header className={classes.header}>
        <div className="container">
          <h1>{league.name}</h1>
          <p className="muted">
            {league.city} · {league.season} · {t('teamCount', { count: league.teams.length })}
          </p>
          <nav className={classes.tabs} aria-label={league.name}>
            {tabs.map((tab) => (
              <button
                key={tab.name}
                aria-current={tab === selectedTab}
                onClick={() => setTabName(tab.name)}
              >
                {tab.label}
              </button>
            ))}
          </nav>
        </div>
      </header>
      <div className="container page">{selectedTab.content}</div>
    </>
  );
}

export default function LeaguePage({ leagueId }: { leagueId: string }): ReactNode {
  const query = useApiQuery(getLeagueEndpoint, { params: { id: leagueId } });
  return (
    <QueryView query={query} skeleton={<PageSkeleton />}>
      {(league) => <LeagueContent league={league} />}
    </QueryView>
  );
}

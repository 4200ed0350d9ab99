import { getLeagueEndpoint, type League } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageSkeleton, QueryView } from '../ui/QueryView';
import { useSearchParameter } from '../ui/use-search-parameter';
import { Bracket } from './Bracket';
import classes from './league.module.css';
import { Rounds } from './Rounds';
import { Scorers } from './Scorers';
import { Standings } from './Standings';

function LeagueContent({ league }: { league: League }): ReactNode {
  const { t } = useTranslation(['league', 'standings', 'bracket']);
  const [tabName, setTabName] = useSearchParameter('tab');
  const standings = <Standings leagueId={league.id} />;
  const matchesTab = {
    name: 'matches',
    label: t('matches.title'),
    content: (
      <div className="columns">
        <Rounds league={league} />
        {!league.isKnockoutOnly && <div className={classes.aside}>{standings}</div>}
      </div>
    ),
  };
  const bracketTab = {
    name: 'bracket',
    label: t('bracket:title'),
    content: <Bracket league={league} />,
  };
  const standingsTab = { name: 'standings', label: t('standings:title'), content: standings };
  const hasBracket = league.stages.some((stage) => stage.type === 'knockout');
  const defaultTab = hasBracket ? bracketTab : matchesTab;
  const tabs = [
    ...(hasBracket ? [bracketTab] : []),
    matchesTab,
    ...(league.isKnockoutOnly ? [] : [standingsTab]),
    { name: 'scorers', label: t('standings:scorers'), content: <Scorers leagueId={league.id} /> },
  ];
  const selectedTab = tabs.find((tab) => tab.name === tabName) ?? defaultTab;
  return (
    <>
      <header className={classes.header}>
        <div className="container">
          <h1>{league.name}</h1>
          <p className="muted">
            {league.city} · {league.season} · {t('teamCount', { count: league.teams.length })}
          </p>
          {(['previousSeason', 'nextSeason'] as const).map(
            (name) =>
              league[name] && (
                <a
                  key={name}
                  className={`link ${classes.seasonLink}`}
                  href={`/leagues/${league[name].id}`}
                >
                  {t(`bracket:${name}`, league[name])}
                </a>
              ),
          )}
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

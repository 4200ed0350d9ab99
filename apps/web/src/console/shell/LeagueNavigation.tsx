import { Link, useMatch, useParams } from '@tanstack/react-router';
import {
  CalendarDays,
  ClipboardCheck,
  Flag,
  Gavel,
  LayoutDashboard,
  ListOrdered,
  MessagesSquare,
  Settings,
  Shield,
  SlidersHorizontal,
  Trophy,
  Wallet,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './shell.module.css';

const PAGES = [
  { name: 'overview', path: '', icon: LayoutDashboard },
  { name: 'matches', path: 'fixtures', icon: CalendarDays },
  { name: 'results', path: 'results', icon: ClipboardCheck },
  { name: 'standings', path: 'standings', icon: ListOrdered },
  { name: 'playoffs', path: 'playoffs', icon: Trophy },
  { name: 'teams', path: 'teams', icon: Shield },
  { name: 'referees', path: 'referees', icon: Flag },
  { name: 'discipline', path: 'discipline', icon: Gavel },
  { name: 'finances', path: 'finances', icon: Wallet },
  { name: 'community', path: 'community', icon: MessagesSquare },
  { name: 'rules', path: 'rules', icon: SlidersHorizontal },
  { name: 'settings', path: 'settings', icon: Settings },
] as const;

/** The sidebar page that leads to the current one, if the path does not show it. */
function useParentPageName(): (typeof PAGES)[number]['name'] | null {
  const { matchId } = useParams({ strict: false });
  const importRoute = useMatch({ from: '/leagues/$leagueId/import', shouldThrow: false });
  if (importRoute) return importRoute.search.kind === 'roster' ? 'teams' : 'matches';
  return matchId ? 'results' : null;
}

export function LeagueNavigation({
  leagueId,
  onNavigate,
}: {
  leagueId: string;
  onNavigate(): void;
}): ReactNode {
  const { t } = useTranslation('consoleShell');
  const parentPageName = useParentPageName();
  return (
    <div className={classes.links}>
      {PAGES.map(({ name, path, icon: Icon }) => (
        <Link
          key={name}
          to={`/leagues/${leagueId}/${path}` as string}
          activeOptions={{ exact: path === '' }}
          className={classes.link}
          data-parent={name === parentPageName}
          onClick={onNavigate}
        >
          <Icon size={18} />
          {t(`pages.${name}`)}
        </Link>
      ))}
    </div>
  );
}

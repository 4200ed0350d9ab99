import { Link } from '@tanstack/react-router';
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

export function LeagueNavigation({
  leagueId,
  onNavigate,
}: {
  leagueId: string;
  onNavigate(): void;
}): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <div className={classes.links}>
      {PAGES.map(({ name, path, icon: Icon }) => (
        <Link
          key={name}
          to={`/leagues/${leagueId}/${path}` as string}
          activeOptions={{ exact: path === '' }}
          className={classes.link}
          onClick={onNavigate}
        >
          <Icon size={18} />
          {t(`pages.${name}`)}
        </Link>
      ))}
    </div>
  );
}

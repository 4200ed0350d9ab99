import type { League } from '@league/api';
import type { DateLocale } from '@league/locales';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

export const LeagueContext = createContext<League | null>(null);

/** The league of the current page, with its rules and teams. */
export function useLeague(): League {
  const league = useContext(LeagueContext);
  if (!league) throw new Error('useLeague requires a LeagueContext provider');
  return league;
}

export function useActiveTeams(): League['teams'] {
  return useLeague().teams.filter((team) => !team.isWithdrawn);
}

/** The last parameter of formatDate: the reader's language and the league's time zone. */
export function useLeagueLocale(): DateLocale {
  return { language: useTranslation().i18n.language, timeZone: useLeague().timeZone };
}

import type { MatchSummary, ScheduleClash } from '@league/api';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';

/** "Luis Vega has two matches at once on Saturday." `match` is either match of `clash`. */
export function formatClash(
  { t, language }: i18n,
  clash: ScheduleClash,
  match: MatchSummary,
  refereeName: string | undefined,
): string {
  const locale = { language, timeZone: match.league.timeZone };
  const resourceNames = {
    venue: match.venue?.name,
    team: [match.homeTeam, match.awayTeam].find((team) => team.id === clash.resourceId)?.name,
    referee: refereeName,
  };
  return t(clash.otherMatchId ? 'schedule:clash.double' : 'schedule:clash.busy', {
    name: resourceNames[clash.type],
    day: formatDate(match.kickoffAt, 'weekday', locale),
    time: formatDate(match.kickoffAt, 'time', locale),
  });
}

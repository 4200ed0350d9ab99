import type { SchedulePreview } from '@league/api';
import { getTeamIds, groupBy } from '@league/domain';
import { formatDate } from '@league/locales';
import type { i18n } from 'i18next';

interface CountColumn {
  header: string;
  countMatches(teamId: string): number;
}

function createCountColumn(header: string, teamIds: string[]): CountColumn {
  const occurrences = groupBy(teamIds, (teamId) => teamId);
  return { header, countMatches: (teamId) => occurrences.get(teamId)?.length ?? 0 };
}

/** How often a team plays at home, away, and at each kickoff time. */
export function listCountColumns(
  { t, language }: i18n,
  { matches }: SchedulePreview,
  timeZone: string,
): CountColumn[] {
  const homeTeamIds = matches.map((match) => match.homeTeamId);
  const awayTeamIds = matches.map((match) => match.awayTeamId);
  const matchesByTime = groupBy(matches, (match) =>
    formatDate(match.kickoffAt, 'time', { language, timeZone }),
  );
  const timeColumns = [...matchesByTime]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([time, timeMatches]) => createCountColumn(time, timeMatches.flatMap(getTeamIds)));
  return [
    createCountColumn(t('match:side.home'), homeTeamIds),
    createCountColumn(t('match:side.away'), awayTeamIds),
    ...timeColumns,
  ];
}

import type { StandingsRow, Suspension } from '@league/api';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';

/** The numeric columns of a full table, in order. Each is a key of `standings:column`. */
export const STANDINGS_COLUMNS = [
  'matchCount',
  'winCount',
  'drawCount',
  'lossCount',
  'goalsFor',
  'goalsAgainst',
  'goalDifference',
  'points',
] as const;
export type StandingsColumn = (typeof STANDINGS_COLUMNS)[number];

const MAX_GROUP_LABEL_LENGTH = 2;

/** "+3", "0" or "−3", with a true minus sign. */
export function formatSignedNumber(value: number): string {
  if (value < 0) return `−${-value}`;
  return value > 0 ? `+${value}` : '0';
}

export function formatStandingsCell(row: StandingsRow, column: StandingsColumn): string {
  const value = row[column];
  return column === 'goalDifference' || value < 0 ? formatSignedNumber(value) : String(value);
}

/** "A" gives "Group A". A longer name, such as "North", stands alone. */
export function formatGroupName(translator: i18n, name: string): string {
  return name.length > MAX_GROUP_LABEL_LENGTH ? name : translator.t('standings:group', { name });
}

/** Why each team is above the next one on the same points, unless neither has played. */
export function formatTieBreakNotes(translator: i18n, rows: readonly StandingsRow[]): string[] {
  return rows.flatMap((row, index) => {
    const next = rows[index + 1];
    if (next?.points !== row.points || !row.decidedBy) return [];
    if (row.matchCount === 0 && next.matchCount === 0) return [];
    const names = { higher: row.teamName, lower: next.teamName };
    return translator.t(`standings:tieBreak.${row.decidedBy}`, names);
  });
}

/** For example "El Faro: −3 points · Ineligible player". */
export function formatAdjustmentNotes(translator: i18n, rows: readonly StandingsRow[]): string[] {
  return rows.flatMap(({ teamName, adjustments }) =>
    adjustments.map(({ points, reason }) =>
      translator.t('standings:adjustment', {
        count: Math.abs(points),
        points: formatSignedNumber(points),
        team: teamName,
        reason,
      }),
    ),
  );
}

export function formatSanctionReason(
  translator: i18n,
  reason: Suspension['reasons'][number],
  league: { yellowsForSuspension: number },
): string {
  return translator.t(`standings:sanctionReason.${reason}`, { count: league.yellowsForSuspension });
}

/** For example "5 yellow cards · misses CD Los Olivos, 16 Jan". */
export function formatSuspension(
  translator: i18n,
  { reasons, missedMatches: [nextMatch] }: Suspension,
  league: { yellowsForSuspension: number; timeZone: string },
): string {
  const cause = reasons
    .map((reason) => formatSanctionReason(translator, reason, league))
    .join(' + ');
  if (!nextMatch) return cause;
  const locale = { language: translator.language, timeZone: league.timeZone };
  const date = formatDate(nextMatch.kickoffAt, 'dayMonth', locale).replace(' ', '\u00A0');
  return `${cause} · ${translator.t('standings:misses', { opponent: nextMatch.opponent.name, date })}`;
}

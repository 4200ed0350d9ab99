import { sql } from 'kysely';

// Columns of a joined `leagues` row.

export const LEAGUE_SUMMARY_COLUMNS = [
  'leagues.id',
  'leagues.name',
  'leagues.city',
  'leagues.season',
  'leagues.timeZone',
  'leagues.isPublic',
] as const;

export const teamCountColumn = sql<number>`(
  select count(*) from teams where league_id = leagues.id and not is_withdrawn
)`;

import type { League } from '@league/api';
import { sql } from 'kysely';

// SQL expressions on a joined `leagues` row. A public season never names a private one.

export const previousSeasonColumn = sql<League['previousSeason']>`(
  select json_build_object('id', id, 'season', season)
  from leagues as linked
  where linked.id = leagues.previous_season_id and (linked.is_public or not leagues.is_public)
)`;

export const nextSeasonColumn = sql<League['nextSeason']>`(
  select json_build_object('id', id, 'season', season)
  from leagues as linked
  where linked.previous_season_id = leagues.id and (linked.is_public or not leagues.is_public)
)`;

/** False once the next season exists and no match of this one is left to play. */
export const isSeasonCurrent = sql<boolean>`(
  not exists (select from leagues as next_season where next_season.previous_season_id = leagues.id)
  or exists (
    select from matches
    where matches.league_id = leagues.id and matches.status in ('scheduled', 'live', 'halftime')
  )
)`;

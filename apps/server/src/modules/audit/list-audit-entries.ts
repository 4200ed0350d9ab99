import type { AuditLogEntry, Page } from '@league/api';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { requireOrganizer } from '../access/league-access';
import { selectLeagueUserName } from '../leagues/league-participants';

const PAGE_SIZE = 50;

const subjectName = selectLeagueUserName(sql.ref('auditEntries.leagueId'), sql.ref('users.id'));

// Organizers may see the email addresses of their staff, and of nobody else.
const subjectUserNameColumn = sql<string | null>`(
  select coalesce(${subjectName}, case when action in ('role_added', 'role_removed') then email end)
  from users where users.id = (details ->> 'subjectUserId')::uuid
)`;

// Subqueries, because planning seven joins takes longer than running them.
const NAME_COLUMNS = [
  sql<string | null>`(select coalesce(display_name, email) from users where users.id = user_id)`.as(
    'userName',
  ),
  sql<string | null>`(select name from teams where teams.id = home_team_id)`.as('homeTeamName'),
  sql<string | null>`(select name from teams where teams.id = away_team_id)`.as('awayTeamName'),
  sql<string | null>`(select name from teams where teams.id = team_id)`.as('teamName'),
  sql<string | null>`(select display_name from players where players.id = player_id)`.as(
    'playerName',
  ),
  subjectUserNameColumn.as('subjectUserName'),
];

/** Entries store ids only, so a name here follows a later rename or account deletion. */
export async function listAuditEntries(
  database: Database,
  userId: string,
  leagueId: string,
  cursor: string | undefined,
): Promise<Page<AuditLogEntry>> {
  await requireOrganizer(database, userId, leagueId);
  const lastId = decodeCursor(cursor, z.int32());
  let query = database
    .selectFrom('auditEntries')
    .leftJoin('matches', 'matches.id', 'auditEntries.matchId')
    .select(['auditEntries.id', 'action', 'auditEntries.createdAt', 'reason', 'details'])
    .select(NAME_COLUMNS)
    .where('auditEntries.leagueId', '=', leagueId)
    .orderBy('auditEntries.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (lastId !== undefined) query = query.where('auditEntries.id', '<', lastId);
  return createPage(await query.execute(), PAGE_SIZE, (entry) => entry.id);
}

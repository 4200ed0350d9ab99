import type { AuditLogEntry, Page } from '@league/api';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../http/pagination';
import { requireOrganizer } from '../access/league-access';

const PAGE_SIZE = 50;

// Organizers may see the email addresses of their staff, and of nobody else.
const SUBJECT_USER_NAME = sql<string | null>`coalesce(
  subject_users.display_name,
  case when audit_entries.action in ('role_added', 'role_removed') then subject_users.email end
)`;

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
    .leftJoin('users', 'users.id', 'auditEntries.userId')
    .leftJoin('matches', 'matches.id', 'auditEntries.matchId')
    .leftJoin('teams as homeTeams', 'homeTeams.id', 'matches.homeTeamId')
    .leftJoin('teams as awayTeams', 'awayTeams.id', 'matches.awayTeamId')
    .leftJoin('teams', 'teams.id', 'auditEntries.teamId')
    .leftJoin('players', 'players.id', 'auditEntries.playerId')
    .leftJoin('users as subjectUsers', (join) =>
      join.on(
        'subjectUsers.id',
        '=',
        sql<string>`(audit_entries.details ->> 'subjectUserId')::uuid`,
      ),
    )
    .select((eb) => [
      'auditEntries.id',
      'auditEntries.action',
      'auditEntries.createdAt',
      'auditEntries.reason',
      'auditEntries.details',
      eb.fn.coalesce('users.displayName', 'users.email').as('userName'),
      'homeTeams.name as homeTeamName',
      'awayTeams.name as awayTeamName',
      'teams.name as teamName',
      'players.displayName as playerName',
      SUBJECT_USER_NAME.as('subjectUserName'),
    ])
    .where('auditEntries.leagueId', '=', leagueId)
    .orderBy('auditEntries.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (lastId !== undefined) query = query.where('auditEntries.id', '<', lastId);
  return createPage(await query.execute(), PAGE_SIZE, (entry) => entry.id);
}

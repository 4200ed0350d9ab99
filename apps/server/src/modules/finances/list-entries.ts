import type {
  EndpointQuery,
  LedgerEntry,
  listLedgerEntriesEndpoint,
  listTeamStatementEndpoint,
  Page,
  StatementEntry,
} from '@league/api';
import { getBalanceSign, LEDGER_ENTRY_TYPES } from '@league/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createPage, decodeCursor } from '../../http/pagination';
import { requireOrganizer } from '../access/league-access';
import { selectRefereeSummary } from '../matches/match-queries';
import { selectTeamSummary } from '../teams/team-queries';
import { requireAccountAccess, type AccountReference } from './account-access';
import { isReversalAutomatic } from './finance-queries';

type PageQuery = EndpointQuery<typeof listTeamStatementEndpoint>;
type EntryRow = LedgerEntry & { sequence: number };

// PostgreSQL has no year 0.
const sortKeySchema = z.tuple([z.iso.date().regex(/^[12]/), z.int()]);

function getSortKey({ date, sequence }: EntryRow): z.infer<typeof sortKeySchema> {
  return [date, sequence];
}

const teamColumn = sql<LedgerEntry['team']>`(
  select ${selectTeamSummary('teams')} from teams where teams.id = ledger_entries.team_id
)`;

const matchColumn = sql<LedgerEntry['match']>`(
  select json_build_object('id', matches.id, 'homeTeamName', home.name, 'awayTeamName', away.name)
  from matches
  join teams as home on home.id = matches.home_team_id
  join teams as away on away.id = matches.away_team_id
  where matches.id = ledger_entries.match_id
)`;

function selectEntryPage(
  database: Database,
  leagueId: string,
  { cursor, pageSize }: PageQuery,
): SelectQueryBuilder<DB, 'ledgerEntries', EntryRow> {
  const query = database
    .selectFrom('ledgerEntries')
    .select([
      'id',
      'sequence',
      'type',
      'amountMinorUnits',
      'quantity',
      'date',
      'createdAt',
      'note',
      'reversedEntryId',
      sql<boolean>`${isReversalAutomatic} is not null`.as('isReversed'),
      teamColumn.as('team'),
      selectRefereeSummary('ledgerEntries').as('referee'),
      matchColumn.as('match'),
    ])
    .where('leagueId', '=', leagueId)
    .orderBy('date', 'desc')
    .orderBy('sequence', 'desc')
    .limit(pageSize + 1);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sortKey ? query.where(sql<SqlBool>`(date, sequence) < (${sql.join(sortKey)})`) : query;
}

export async function listLedgerEntries(
  { database }: Context,
  userId: string,
  leagueId: string,
  { type, ...pageQuery }: EndpointQuery<typeof listLedgerEntriesEndpoint>,
): Promise<Page<LedgerEntry>> {
  await requireOrganizer(database, userId, leagueId);
  const query = selectEntryPage(database, leagueId, pageQuery);
  const rows = await (type ? query.where('type', '=', type) : query).execute();
  return createPage(rows, pageQuery.pageSize, getSortKey);
}

export async function listStatementEntries(
  { database }: Context,
  userId: string,
  reference: AccountReference,
  pageQuery: PageQuery,
): Promise<Page<StatementEntry>> {
  const account = await requireAccountAccess(database, userId, reference);
  const raisingTypes = LEDGER_ENTRY_TYPES.filter((type) => getBalanceSign(type, account.kind) > 0);
  const balanceChange = sql<number>`
    case when type = any(${raisingTypes}) then amount_minor_units else -amount_minor_units end`;
  // The window runs before the limit, over this entry and every earlier one.
  const balance = sql<number>`(sum(${balanceChange}) over (order by date, sequence))::bigint`;
  const rows = await selectEntryPage(database, account.leagueId, pageQuery)
    .select([balanceChange.as('balanceChangeMinorUnits'), balance.as('balanceMinorUnits')])
    .where(`${account.kind}Id`, '=', account.id)
    .execute();
  return createPage(rows, pageQuery.pageSize, getSortKey);
}

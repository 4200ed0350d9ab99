import { randomInt } from 'node:crypto';
import type {
  createCaptainInvitesEndpoint,
  createInviteEndpoint,
  EndpointBody,
  EndpointResponse,
  Invite,
} from '@league/api';
import {
  DEFAULT_INVITE_DAYS,
  getInviteStatus,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  LIMITS,
} from '@league/domain';
import dayjs from 'dayjs';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
import { requireCaptainOrOrganizer } from '../access/team-access';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { listTeamRosters } from '../teams/roster-queries';
import { requireTeamNotWithdrawn } from '../teams/team-queries';
import { describeInvite, type InviteRow } from './invite-rows';

type InviteOptions = EndpointBody<typeof createInviteEndpoint>;
type InviteFields = Omit<InviteRow, 'id' | 'teamId' | 'code' | 'useCount' | 'isRevoked'>;

function generateInviteCode(): string {
  const pickCharacter = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

function buildInviteFields(
  context: Context,
  userId: string,
  leagueId: string,
  { isForCaptain, expiresInDays, maxUses = LIMITS.inviteUses }: InviteOptions,
): InviteFields {
  const now = dayjs(context.clock.now());
  return {
    leagueId,
    isForCaptain,
    maxUses: isForCaptain ? 1 : maxUses,
    createdByUserId: userId,
    createdAt: now.toISOString(),
    expiresAt: now.add(expiresInDays, 'day').toISOString(),
  };
}

/** Draws another code when the first one is taken. */
async function insertInvite(
  transaction: Transaction,
  teamId: string,
  fields: InviteFields,
): Promise<InviteRow> {
  const row = await transaction
    .insertInto('invites')
    .values({ ...fields, teamId, code: generateInviteCode() })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ?? insertInvite(transaction, teamId, fields);
}

export async function createInvite(
  context: Context,
  userId: string,
  teamId: string,
  options: InviteOptions,
): Promise<Invite> {
  const { leagueId } = await requireCaptainOrOrganizer(context.database, userId, teamId);
  if (options.isForCaptain) await requireOrganizer(context.database, userId, leagueId);
  const fields = buildInviteFields(context, userId, leagueId, options);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireTeamNotWithdrawn(transaction, teamId);
    return describeInvite(context, await insertInvite(transaction, teamId, fields));
  });
}

async function listActiveCaptainInvites(
  transaction: Transaction,
  leagueId: string,
  now: Date,
): Promise<InviteRow[]> {
  const rows = await transaction
    .selectFrom('teams')
    .innerJoin('invites', 'invites.teamId', 'teams.id')
    .selectAll('invites')
    .where('teams.leagueId', '=', leagueId)
    .where('isForCaptain', '=', true)
    .execute();
  return rows.filter((row) => getInviteStatus(row, now) === 'active');
}

export async function createCaptainInvites(
  context: Context,
  userId: string,
  leagueId: string,
): Promise<EndpointResponse<typeof createCaptainInvitesEndpoint>> {
  await requireOrganizer(context.database, userId, leagueId);
  const fields = buildInviteFields(context, userId, leagueId, {
    isForCaptain: true,
    expiresInDays: DEFAULT_INVITE_DAYS,
  });
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const activeRows = await listActiveCaptainInvites(transaction, leagueId, context.clock.now());
    const invites = [];
    for (const team of await listTeamRosters(transaction, leagueId)) {
      const hasCaptain = team.roster.some((member) => member.isCaptain && member.hasAccount);
      if (team.isWithdrawn || hasCaptain) continue;
      const activeRow = activeRows.find((row) => row.teamId === team.id);
      const row = activeRow ?? (await insertInvite(transaction, team.id, fields));
      invites.push({ ...describeInvite(context, row), team });
    }
    return { invites };
  });
}

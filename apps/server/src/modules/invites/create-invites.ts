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

/** Inserts one invite for each of `teamIds`, and draws again the codes that are taken. */
async function insertInvites(
  transaction: Transaction,
  teamIds: string[],
  fields: InviteFields,
): Promise<InviteRow[]> {
  if (teamIds.length === 0) return [];
  const rows = await transaction
    .insertInto('invites')
    .values(teamIds.map((teamId) => ({ ...fields, teamId, code: generateInviteCode() })))
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .execute();
  const remainingTeamIds = teamIds.filter((teamId) => !rows.some((row) => row.teamId === teamId));
  return [...rows, ...(await insertInvites(transaction, remainingTeamIds, fields))];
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
    const [row] = await insertInvites(transaction, [teamId], fields);
    return describeInvite(context, row as InviteRow);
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
    const teams = (await listTeamRosters(transaction, leagueId)).filter(
      ({ isWithdrawn, roster }) =>
        !isWithdrawn && !roster.some((member) => member.isCaptain && member.hasAccount),
    );
    const uninvitedTeamIds = teams
      .map((team) => team.id)
      .filter((teamId) => !activeRows.some((row) => row.teamId === teamId));
    const rows = [...activeRows, ...(await insertInvites(transaction, uninvitedTeamIds, fields))];
    const invites = teams.flatMap((team) => {
      const row = rows.find(({ teamId }) => teamId === team.id);
      return row ? { ...describeInvite(context, row), team } : [];
    });
    return { invites };
  });
}

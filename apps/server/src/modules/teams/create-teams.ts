import { randomUUID } from 'node:crypto';
import type { createTeamEndpoint, EndpointBody } from '@league/api';
import { LIMITS, normalizeText, selectNewNames, selectUnusedKit, type Kit } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { postEntryFees } from '../finances/entry-fees';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { listTeams } from './team-queries';

/** The caller holds the league lock, which makes the team limit hold under races. */
export async function insertTeams(
  transaction: Transaction,
  leagueId: string,
  newTeams: { id: string; name: string; kit?: Kit }[],
  now: Date,
): Promise<void> {
  if (newTeams.length === 0) return;
  const usedKits = (await listTeams(transaction, leagueId)).map((team) => team.kit);
  const teamCount = usedKits.length + newTeams.length;
  if (teamCount > LIMITS.teamsPerLeague) {
    const message = `a league has at most ${LIMITS.teamsPerLeague} teams, this would make ${teamCount}`;
    throw new RequestError('too_many_teams', message);
  }
  const rows = newTeams.map(({ id, name, kit = selectUnusedKit(usedKits) }) => {
    usedKits.push(kit);
    return { id, leagueId, name, normalizedName: normalizeText(name), ...kit };
  });
  await transaction.insertInto('teams').values(rows).execute();
  await postEntryFees(transaction, leagueId, now);
}

export async function createTeam(
  context: Context,
  userId: string,
  leagueId: string,
  input: EndpointBody<typeof createTeamEndpoint>,
): Promise<{ id: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  const id = randomUUID();
  await runLeagueTransaction(context.database, leagueId, (transaction) =>
    insertTeams(transaction, leagueId, [{ id, ...input }], context.clock.now()),
  );
  return { id };
}

export async function createTeams(
  context: Context,
  userId: string,
  leagueId: string,
  names: string[],
): Promise<{ teams: { id: string; name: string }[] }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const existingNames = (await listTeams(transaction, leagueId)).map((team) => team.name);
    const teams = selectNewNames(names, existingNames).map((name) => ({ id: randomUUID(), name }));
    await insertTeams(transaction, leagueId, teams, context.clock.now());
    return { teams };
  });
}

import { randomUUID } from 'node:crypto';
import type { EndpointBody, setGroupsEndpoint } from '@league/api';
import type { Context } from '../../context';
import { insertRows } from '../../database/insert-rows';
import { updateRows } from '../../database/update-rows';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { getRoundRobinStageId } from '../leagues/get-league';
import { runLeagueTransaction } from '../leagues/league-transaction';
import { requireTeamsInLeague } from '../teams/team-queries';
import { requireNoKnockoutStage } from './knockout-stage';

/** A team takes its results to its new group, so an imported season can be grouped afterwards. */
export async function setGroups(
  context: Context,
  userId: string,
  leagueId: string,
  { groups }: EndpointBody<typeof setGroupsEndpoint>,
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  const teamIdFields = groups.flatMap(({ teamIds }, groupIndex) =>
    teamIds.map((teamId, index) => [`groups.${groupIndex}.teamIds.${index}`, teamId] as const),
  );
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireNoKnockoutStage(transaction, leagueId);
    await requireTeamsInLeague(transaction, leagueId, Object.fromEntries(teamIdFields));
    const stageId = await getRoundRobinStageId(transaction, leagueId);
    await transaction.deleteFrom('groups').where('stageId', '=', stageId).execute();
    const newGroups = groups.map((group) => ({ id: randomUUID(), ...group }));
    const groupRows = newGroups.map(({ id, name }) => ({ id, stageId, name }));
    await insertRows(transaction, 'groups', groupRows);
    const teamRows = newGroups.flatMap((group) =>
      group.teamIds.map((id) => ({ id, groupId: group.id })),
    );
    await updateRows(transaction, 'teams', teamRows);
    await transaction
      .updateTable('matches')
      .from('teams')
      .set((eb) => ({ groupId: eb.ref('teams.groupId') }))
      .whereRef('teams.id', '=', 'matches.homeTeamId')
      .where('matches.leagueId', '=', leagueId)
      .execute();
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'groups_changed',
      details: { groupCount: groups.length },
    });
  });
}

export async function setQualifierCount(
  context: Context,
  userId: string,
  leagueId: string,
  qualifierCount: number,
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await requireNoKnockoutStage(transaction, leagueId);
    await transaction
      .updateTable('leagues')
      .set({ qualifierCount })
      .where('id', '=', leagueId)
      .execute();
  });
}

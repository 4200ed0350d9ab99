import type { createLeagueEndpoint, EndpointBody } from '@league/api';
import { DEFAULT_LEAGUE_RULES } from '@league/domain';
import type { Context } from '../../context';

export function createLeague(
  context: Context,
  userId: string,
  input: EndpointBody<typeof createLeagueEndpoint>,
): Promise<{ id: string }> {
  return context.database.transaction().execute(async (transaction) => {
    const { id: leagueId } = await transaction
      .insertInto('leagues')
      .values({ ...DEFAULT_LEAGUE_RULES, ...input })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('leagueRoles')
      .values({ leagueId, userId, role: 'organizer' })
      .execute();
    await transaction.insertInto('leagueParticipants').values({ leagueId, userId }).execute();
    await transaction.insertInto('stages').values({ leagueId, type: 'round_robin' }).execute();
    return { id: leagueId };
  });
}

import type { EndpointResponse, listRefereeAssignmentsEndpoint } from '@league/api';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { selectMatchSummaries } from '../matches/match-queries';

const MAX_LISTED_MATCHES = 12;

export async function listRefereeAssignments(
  { database }: Context,
  userId: string,
  leagueId: string,
  refereeId?: string,
): Promise<EndpointResponse<typeof listRefereeAssignmentsEndpoint>> {
  await requireOrganizer(database, userId, leagueId);
  const query = selectMatchSummaries(database)
    .where('matches.leagueId', '=', leagueId)
    .where('matches.status', '=', 'scheduled')
    .where('matches.refereeId', 'is not distinct from', refereeId ?? null);
  const [matches, { matchCount }] = await Promise.all([
    query.orderBy('matches.kickoffAt').orderBy('matches.id').limit(MAX_LISTED_MATCHES).execute(),
    query
      .clearSelect()
      .select((eb) => eb.fn.countAll<number>().as('matchCount'))
      .executeTakeFirstOrThrow(),
  ]);
  return { matches, matchCount };
}

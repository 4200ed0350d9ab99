import {
  idSchema,
  instantSchema,
  type EndpointResponse,
  type getAgendaEndpoint,
  type MatchSummary,
  type Page,
  type RefereeMatch,
} from '@league/api';
import { CALLED_OFF_STATUSES, MINUTE_MS } from '@league/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import { createPage, decodeCursor } from '../../http/pagination';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { isLeagueVisible } from '../access/league-access';
import { listOrganizerMatches } from '../match-results/organizer-matches';
import { selectMatchSummaries } from '../matches/match-queries';

const AGENDA_MATCH_LIMIT = 300;
/** Rosters make a match about ten times larger, and the agenda loads on a weak signal. */
const OFFLINE_MATCH_LIMIT = 20;
const UNPLAYED_MATCH_VISIBILITY_MS = 24 * 60 * MINUTE_MS;
const PAGE_SIZE = 30;
const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function getAgenda(
  context: Context,
  userId: string,
): Promise<EndpointResponse<typeof getAgendaEndpoint>> {
  const now = context.clock.now();
  const visibleSince = new Date(now.getTime() - UNPLAYED_MATCH_VISIBILITY_MS).toISOString();
  const summaries = await selectMatchSummaries(context.database)
    .where('matches.refereeId', '=', userId)
    .where(isLeagueVisible(userId))
    .where('matches.status', 'not in', ['reported', 'confirmed'])
    .where((eb) =>
      eb.or([
        eb('matches.status', 'not in', CALLED_OFF_STATUSES),
        eb('matches.kickoffAt', '>', visibleSince),
      ]),
    )
    .orderBy((eb) => eb('matches.status', 'in', ['live', 'halftime', 'finished']), 'desc')
    .orderBy(sql`abs(extract(epoch from matches.kickoff_at - ${now.toISOString()}::timestamptz))`)
    .limit(AGENDA_MATCH_LIMIT)
    .execute();
  const offlineMatchIds = summaries.slice(0, OFFLINE_MATCH_LIMIT).map((match) => match.id);
  return {
    matches: await listOrganizerMatches(context, offlineMatchIds),
    distantMatches: summaries
      .slice(OFFLINE_MATCH_LIMIT)
      .sort((first, second) => first.kickoffAt.localeCompare(second.kickoffAt)),
  };
}

export async function listRefereedMatches(
  { database }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<MatchSummary>> {
  const lastKey = decodeCursor(cursor, cursorSchema);
  let query = selectMatchSummaries(database)
    .where('matches.refereeId', '=', userId)
    .where(isLeagueVisible(userId))
    .where('matches.status', 'in', ['reported', 'confirmed']);
  if (lastKey) {
    query = query.where((eb) =>
      eb(eb.refTuple('matches.kickoffAt', 'matches.id'), '<', eb.tuple(...lastKey)),
    );
  }
  const rows = await query
    .orderBy('matches.kickoffAt', 'desc')
    .orderBy('matches.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, PAGE_SIZE, (match) => [match.kickoffAt, match.id]);
}

/** A former referee may read it too, so that their phone learns what became of its items. */
export async function getRefereeMatch(
  context: Context,
  userId: string,
  matchId: string,
): Promise<RefereeMatch> {
  const access = await context.database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .leftJoin('formerReferees', (join) =>
      join
        .onRef('formerReferees.matchId', '=', 'matches.id')
        .on('formerReferees.userId', '=', userId),
    )
    .select(['matches.refereeId', 'formerReferees.userId as formerRefereeId'])
    .where('matches.id', '=', matchId)
    .where(isLeagueVisible(userId))
    .executeTakeFirst();
  if (!access) throw createNotFoundError();
  if (access.refereeId !== userId && access.formerRefereeId !== userId) {
    throw new RequestError('forbidden', `the caller is not the referee of match ${matchId}`);
  }
  const [match] = await listOrganizerMatches(context, [matchId]);
  if (!match) throw createNotFoundError();
  return match;
}

import type { RoundOverview } from '@league/api';
import { ATTENTION_REASONS, getAttentionReason, groupBy } from '@league/domain';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { listLeagueRounds } from '../matches/list-league-rounds';
import { listOrganizerMatches } from './organizer-matches';

const MAX_OTHER_ROUND_MATCHES = 30;

export async function getRoundOverview(
  context: Context,
  userId: string,
  leagueId: string,
  requestedRound: number | undefined,
): Promise<RoundOverview> {
  await requireOrganizer(context.database, userId, leagueId);
  const { rounds, currentRound } = await listLeagueRounds(context, userId, leagueId);
  const round = requestedRound ?? currentRound;
  const rows = await context.database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select(['matches.id', 'round', 'status', 'hasConflict', 'kickoffAt', 'periodStartedAt'])
    .select('leagues.halfLengthMinutes')
    .where('leagueId', '=', leagueId)
    .where((eb) =>
      eb('round', '=', round).or('status', '<>', 'confirmed').or('hasConflict', '=', true),
    )
    .orderBy('kickoffAt')
    .orderBy('matches.id')
    .execute();
  const nowMs = context.clock.now().getTime();
  const rowsByReason = groupBy(rows, (row) => getAttentionReason(row, nowMs));
  const attentionRows = ATTENTION_REASONS.flatMap((reason) => rowsByReason.get(reason) ?? []);
  const listedRows = [
    ...rows.filter((row) => row.round === round),
    ...attentionRows.filter((row) => row.round !== round).slice(0, MAX_OTHER_ROUND_MATCHES),
  ];

  const matches = await listOrganizerMatches(
    context,
    listedRows.map((row) => row.id),
    // The overview has no rosters, and flags only the players who took part.
    'participants',
  );
  const matchById = new Map(matches.map((match) => [match.id, match]));
  return {
    rounds,
    currentRound,
    round,
    matches: matches.filter((match) => match.round === round),
    attentionMatches: attentionRows.flatMap((row) => matchById.get(row.id) ?? []),
    attentionCount: attentionRows.length,
  };
}

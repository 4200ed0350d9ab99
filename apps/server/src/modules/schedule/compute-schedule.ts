import type { League, SchedulePlan, SchedulePreview } from '@league/api';
import {
  assignWeeklySlots,
  getTeamIds,
  groupBy,
  isMatchKept,
  planSeasonPairings,
  type DatedSlot,
  type PlannedPairing,
} from '@league/domain';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { getLeague } from '../leagues/get-league';
import { listReplacementIds } from '../teams/team-queries';
import { listScheduleMatches, type ScheduleMatch } from './schedule-matches';

interface ScheduleLeague extends Pick<League, 'teams' | 'timeZone' | 'halfLengthMinutes'> {
  replacementIds: Map<string, string>;
}

interface Schedule {
  matches: (PlannedPairing<ScheduleMatch> & { slot: DatedSlot })[];
  missingSlotCount: number;
  droppedMatches: ScheduleMatch[];
}

/** The team that now plays the matches of `teamId`, after any number of replacements. */
function getSuccessorId(teamId: string, replacementIds: Map<string, string>): string {
  const replacementId = replacementIds.get(teamId);
  return replacementId ? getSuccessorId(replacementId, replacementIds) : teamId;
}

/** A replaced team's played match counts as a meeting of its successor, so it is not paired again. */
function attributeToSuccessors(
  match: ScheduleMatch,
  replacementIds: Map<string, string>,
): ScheduleMatch {
  if (!isMatchKept(match)) return match;
  return {
    ...match,
    homeTeamId: getSuccessorId(match.homeTeamId, replacementIds),
    awayTeamId: getSuccessorId(match.awayTeamId, replacementIds),
  };
}

/** Deterministic, so that publishing stores exactly what the preview showed. */
export function computeSchedule(
  { teams, timeZone, halfLengthMinutes, replacementIds }: ScheduleLeague,
  leagueMatches: ScheduleMatch[],
  { legCount, ...calendar }: SchedulePlan,
): Schedule {
  const activeTeams = teams.filter((team) => !team.isWithdrawn);
  // Ids are random and permanent: their order is a fair draw that renaming a team does not change.
  const groups = [...groupBy(activeTeams, (team) => team.groupId).values()].map((groupTeams) =>
    groupTeams.map((team) => team.id).sort(),
  );
  const existingMatches = leagueMatches
    .filter((match) => !match.knockoutTieId)
    .map((match) => attributeToSuccessors(match, replacementIds));
  // The walkovers of a withdrawn team keep their future kickoffs, but nobody plays them.
  const activeTeamIds = new Set(groups.flat());
  const fixedMatches = leagueMatches
    .filter((match) => match.knockoutTieId || isMatchKept(match))
    .filter((match) => getTeamIds(match).every((teamId) => activeTeamIds.has(teamId)));
  const { pairings, droppedMatches } = planSeasonPairings({ groups, legCount, existingMatches });
  return {
    ...assignWeeklySlots(pairings, { ...calendar, timeZone, halfLengthMinutes, fixedMatches }),
    droppedMatches,
  };
}

export async function previewSchedule(
  { database }: Context,
  userId: string,
  leagueId: string,
  plan: SchedulePlan,
): Promise<SchedulePreview> {
  await requireOrganizer(database, userId, leagueId);
  const [league, replacementIds, leagueMatches] = await Promise.all([
    getLeague(database, leagueId),
    listReplacementIds(database, leagueId),
    listScheduleMatches(database, leagueId),
  ]);
  const { matches, missingSlotCount, droppedMatches } = computeSchedule(
    { ...league, replacementIds },
    leagueMatches,
    plan,
  );
  return {
    matches: matches
      .map(({ round, homeTeamId, awayTeamId, slot: { kickoffAt, venue } }) => ({
        round,
        homeTeamId,
        awayTeamId,
        kickoffAt,
        venue,
      }))
      .sort((first, second) => Date.parse(first.kickoffAt) - Date.parse(second.kickoffAt)),
    missingSlotCount,
    keptMatchCount: leagueMatches.filter(isMatchKept).length,
    reusedMatchCount: matches.filter((match) => match.existingMatch).length,
    droppedMatchCount: droppedMatches.length,
  };
}

import { computeMatchState, type Score } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import {
  lockMatch,
  type LockedMatch,
  type MatchChange,
  type SaveRelatedMatch,
} from './locked-match';

function getGoalDifference(leg: Score & { homeTeamId: string }, teamId: string): number {
  const { homeScore, awayScore } = leg;
  return leg.homeTeamId === teamId ? homeScore - awayScore : awayScore - homeScore;
}

/** True when `match` has a shoot-out but is not level, on aggregate in a second leg. */
async function hasOutdatedShootout(transaction: Transaction, match: LockedMatch): Promise<boolean> {
  if (match.homeShootoutScore === null) return false;
  const { homeScore, awayScore } = computeMatchState(match, match);
  if (match.leg === 1) return homeScore !== awayScore;
  const firstLeg = await transaction
    .selectFrom('matches')
    .select(['homeTeamId', 'homeScore', 'awayScore'])
    .where((eb) => eb.and({ knockoutTieId: match.knockoutTieId, leg: 1, status: 'confirmed' }))
    .executeTakeFirst();
  // The aggregate is unknown until the first leg is confirmed.
  if (!firstLeg) return false;
  return homeScore - awayScore + getGoalDifference(firstLeg, match.homeTeamId) !== 0;
}

export async function removeOutdatedShootout(
  transaction: Transaction,
  match: LockedMatch,
): Promise<LockedMatch> {
  if (!(await hasOutdatedShootout(transaction, match))) return match;
  return { ...match, homeShootoutScore: null, awayShootoutScore: null };
}

/** A corrected first leg changes the aggregate that the second leg's shoot-out settled. */
export async function updateSecondLegOnMatchChange(
  _context: Context,
  transaction: Transaction,
  { current, actor }: MatchChange,
  saveRelatedMatch: SaveRelatedMatch,
): Promise<void> {
  const { knockoutTieId, leg, status } = current;
  if (knockoutTieId === null || leg !== 1 || status !== 'confirmed') return;
  const row = await transaction
    .selectFrom('matches')
    .select('id')
    .where((eb) => eb.and({ knockoutTieId, leg: 2 }))
    .executeTakeFirst();
  if (!row) return;
  const secondLeg = await lockMatch(transaction, row.id);
  const next = await removeOutdatedShootout(transaction, secondLeg);
  if (next !== secondLeg) await saveRelatedMatch({ previous: secondLeg, next, actor });
}

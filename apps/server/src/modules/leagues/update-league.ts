import {
  LEAGUE_SETTING_NAMES,
  type EndpointBody,
  type League,
  type updateLeagueEndpoint,
} from '@league/api';
import {
  convertInstantToLocalTime,
  convertLocalTimeToInstant,
  findScoreOverride,
  getAwardedScore,
} from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntries } from '../audit/audit-entries';
import { saveOrganizerChanges, type OrganizerChange } from '../match-results/organizer-change';
import { setScoreOverride } from '../match-results/score-changes';
import { lockMatches } from '../matches/locked-match';
import { lockScheduleMatches, saveScheduleUpdates } from '../schedule/schedule-matches';
import { runLinkedSeasonsTransaction } from '../seasons/season-transaction';
import { getLeague } from './get-league';
import type { LeagueRow } from './league-transaction';

interface LeagueChange {
  userId: string;
  previous: LeagueRow;
  current: LeagueRow;
}

const WALKOVER_SCORE_CHANGE: OrganizerChange = {
  action: 'walkover_score_updated',
  getNextMatch(match, scope) {
    const override = findScoreOverride(match.events);
    const score = getAwardedScore(match.outcome, match);
    // Without an override, saveMatch derives the score from the league's rules.
    if (!override || !score) return match;
    return setScoreOverride(match, scope, {
      ...score,
      outcome: match.outcome,
      reason: override.reason ?? '',
    });
  },
};

/** Writes one audit entry per changed setting. */
async function auditChangedSettings(
  transaction: Transaction,
  { userId, previous, current }: LeagueChange,
): Promise<void> {
  const previousValues = { ...previous, tieBreakers: previous.tieBreakers.join() };
  const values = { ...current, tieBreakers: current.tieBreakers.join() };
  const entries = LEAGUE_SETTING_NAMES.filter(
    (setting) => values[setting] !== previousValues[setting],
  ).map((setting) => ({
    action: 'league_updated' as const,
    details: { setting, previousValue: previousValues[setting], value: values[setting] },
  }));
  await insertAuditEntries(transaction, { leagueId: current.id, userId }, entries);
}

/**
 * A walkover whose score differs from the previous rule was set by an organizer, and keeps it.
 * So does a knockout leg, where another score could change the winner of a decided tie.
 */
async function updateWalkoverScores(
  context: Context,
  transaction: Transaction,
  { userId, previous, current }: LeagueChange,
): Promise<void> {
  const { walkoverWinnerScore: winnerScore, walkoverLoserScore: loserScore } = previous;
  if (current.walkoverWinnerScore === winnerScore && current.walkoverLoserScore === loserScore)
    return;
  const walkovers = await transaction
    .selectFrom('matches')
    .select('id')
    .where('leagueId', '=', current.id)
    .where('knockoutTieId', 'is', null)
    .where((eb) =>
      eb.or([
        eb.and({ outcome: 'home_walkover', homeScore: winnerScore, awayScore: loserScore }),
        eb.and({ outcome: 'away_walkover', homeScore: loserScore, awayScore: winnerScore }),
      ]),
    )
    .forNoKeyUpdate()
    .execute();
  const matches = await lockMatches(transaction, walkovers);
  const items = matches.map((match) => ({ match, change: WALKOVER_SCORE_CHANGE }));
  await saveOrganizerChanges(context, transaction, { userId, leagueId: current.id }, items);
}

/** Gives each scheduled match the same local date and time in the current time zone. */
async function moveKickoffsToTimeZone(
  context: Context,
  transaction: Transaction,
  { userId, previous, current }: LeagueChange,
): Promise<void> {
  if (current.timeZone === previous.timeZone) return;
  const matches = await lockScheduleMatches(transaction, current.id, ['scheduled']);
  const updates = matches.map((match) => {
    const localTime = convertInstantToLocalTime(match.kickoffAt, previous.timeZone);
    const kickoffAt = convertLocalTimeToInstant({ ...localTime, timeZone: current.timeZone });
    return { match, fields: { kickoffAt } };
  });
  await saveScheduleUpdates(context, transaction, userId, updates);
}

/** Standings and sanctions are derived on read, so they follow the new rules without a write. */
export async function updateLeague(
  context: Context,
  userId: string,
  leagueId: string,
  { keepsLocalKickoffTimes, ...settings }: EndpointBody<typeof updateLeagueEndpoint>,
): Promise<League> {
  await requireOrganizer(context.database, userId, leagueId);
  if (Object.keys(settings).length > 0) {
    await runLinkedSeasonsTransaction(context.database, leagueId, async (transaction, previous) => {
      const current = await transaction
        .updateTable('leagues')
        .set(settings)
        .where('id', '=', leagueId)
        .returningAll()
        .executeTakeFirstOrThrow();
      const change = { userId, previous, current };
      await auditChangedSettings(transaction, change);
      await updateWalkoverScores(context, transaction, change);
      if (keepsLocalKickoffTimes) await moveKickoffsToTimeZone(context, transaction, change);
    });
  }
  return getLeague(context.database, leagueId);
}

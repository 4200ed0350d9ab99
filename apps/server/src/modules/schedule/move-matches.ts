import type { EndpointBody, rescheduleMatchEndpoint } from '@league/api';
import { getTeamIds, hasMatchEnded, swapSides } from '@league/domain';
import type { Context } from '../../context';
import { RequestError } from '../../http/request-error';
import {
  applyMatchAction,
  saveOrganizerChange,
  type OrganizerChange,
} from '../match-results/organizer-change';
import type { LockedMatch } from '../matches/locked-match';
import { requireTeamNotWithdrawn } from '../teams/team-queries';
import { upsertVenue } from '../venues/upsert-venues';

type MatchSlot = Pick<LockedMatch, 'kickoffAt' | 'venueId' | 'refereeId'>;

/** A match annulled by a withdrawal is cancelled but has events, so the status alone is not enough. */
function requireUnplayed(match: LockedMatch): void {
  applyMatchAction(match, 'reschedule');
  if (match.events.length > 0) {
    throw new RequestError('invalid_match_status', `match ${match.id} has recorded events`);
  }
}

function requirePastKickoff(kickoffAt: string, now: Date): void {
  if (new Date(kickoffAt) > now) {
    throw new RequestError(
      'kickoff_in_future',
      `kickoffAt ${kickoffAt} of an ended match is in the future`,
    );
  }
}

/** An ended match keeps its status. Its date still matters, because sanctions follow kickoff order. */
export function createRescheduleChange({
  kickoffAt,
  venue,
  round,
  reason,
}: EndpointBody<typeof rescheduleMatchEndpoint>): OrganizerChange {
  return {
    action: 'match_rescheduled',
    reason,
    async getNextMatch(match, { transaction, now }) {
      const hasEnded = hasMatchEnded(match.status);
      if (hasEnded) {
        requirePastKickoff(kickoffAt, now);
      } else {
        requireUnplayed(match);
        for (const teamId of getTeamIds(match)) await requireTeamNotWithdrawn(transaction, teamId);
      }
      if (match.knockoutTieId && round && round !== match.round) {
        throw new RequestError(
          'invalid_input',
          `round of a knockout match must stay ${match.round}`,
        );
      }
      const venueId =
        venue === undefined ? match.venueId : await upsertVenue(transaction, match.leagueId, venue);
      return {
        ...(hasEnded ? match : applyMatchAction(match, 'reschedule')),
        kickoffAt,
        venueId,
        round: round ?? match.round,
      };
    },
  };
}

export function createSwapSidesChange(): OrganizerChange {
  return {
    action: 'match_rescheduled',
    getNextMatch(match) {
      requireUnplayed(match);
      return { ...match, ...swapSides(match) };
    },
  };
}

function moveToSlot(match: LockedMatch, { kickoffAt, venueId, refereeId }: MatchSlot): LockedMatch {
  if (match.status !== 'scheduled') {
    const message = `status of match ${match.id} must be scheduled, and is ${match.status}`;
    throw new RequestError('invalid_match_status', message);
  }
  return { ...match, kickoffAt, venueId, refereeId };
}

/** Referees stay with their time and venue, so a swap cannot double-book one. */
export function createSwapSlotsChange(context: Context, otherMatchId: string): OrganizerChange {
  return {
    action: 'match_rescheduled',
    async getNextMatch(match, { transaction, userId }) {
      const otherSlot = await transaction
        .selectFrom('matches')
        .select(['kickoffAt', 'venueId', 'refereeId'])
        .where((eb) => eb.and({ id: otherMatchId, leagueId: match.leagueId }))
        .where('id', '<>', match.id)
        .executeTakeFirst();
      if (!otherSlot) {
        const message = `otherMatchId ${otherMatchId} is not another match of league ${match.leagueId}`;
        throw new RequestError('match_not_in_league', message);
      }
      await saveOrganizerChange(
        context,
        transaction,
        { userId, matchId: otherMatchId },
        {
          action: 'match_rescheduled',
          getNextMatch: (otherMatch) => moveToSlot(otherMatch, match),
        },
      );
      return moveToSlot(match, otherSlot);
    },
  };
}

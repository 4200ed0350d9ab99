import { createMachine, transition } from 'xstate';
import type { PeriodEventType } from './match-event';
import type { MatchStatus } from './match-result';

export type MatchAction =
  | PeriodEventType
  | `undo_${PeriodEventType}`
  | 'record_player_event'
  | 'report'
  | 'report_unfinished'
  | 'enter_result'
  | 'confirm'
  | 'reopen'
  | 'discard_result'
  | 'postpone'
  | 'reschedule'
  | 'cancel'
  | 'annul';

const matchMachine = createMachine({
  types: {} as { events: { type: MatchAction } },
  id: 'match',
  initial: 'scheduled',
  // A team's withdrawal can annul its matches in any status.
  on: { annul: '.cancelled' },
  states: {
    scheduled: {
      on: {
        kickoff: 'live',
        report_unfinished: 'reported',
        enter_result: 'reported',
        reschedule: 'scheduled',
        postpone: 'postponed',
        cancel: 'cancelled',
      },
    },
    live: {
      on: {
        record_player_event: 'live',
        halftime: 'halftime',
        fulltime: 'finished',
        undo_kickoff: 'scheduled',
        undo_second_half: 'halftime',
        report_unfinished: 'reported',
        enter_result: 'reported',
      },
    },
    halftime: {
      on: {
        record_player_event: 'halftime',
        second_half: 'live',
        undo_halftime: 'live',
        report_unfinished: 'reported',
        enter_result: 'reported',
      },
    },
    finished: {
      on: {
        record_player_event: 'finished',
        undo_fulltime: 'live',
        report: 'reported',
        report_unfinished: 'reported',
        enter_result: 'reported',
        confirm: 'confirmed',
        discard_result: 'scheduled',
      },
    },
    reported: {
      on: {
        enter_result: 'reported',
        confirm: 'confirmed',
        reopen: 'finished',
        discard_result: 'scheduled',
      },
    },
    confirmed: { on: { reopen: 'finished' } },
    postponed: { on: { reschedule: 'scheduled', enter_result: 'reported', cancel: 'cancelled' } },
    cancelled: { on: { reschedule: 'scheduled', enter_result: 'reported' } },
  } satisfies Record<MatchStatus, { on: Partial<Record<MatchAction, MatchStatus>> }>,
});

/** The status after `action`, or null when the state machine does not allow it. */
export function getNextMatchStatus(status: MatchStatus, action: MatchAction): MatchStatus | null {
  const snapshot = matchMachine.resolveState({ value: status, context: {} });
  if (!snapshot.can({ type: action })) return null;
  const [nextSnapshot] = transition(matchMachine, snapshot, { type: action });
  return nextSnapshot.value as MatchStatus;
}

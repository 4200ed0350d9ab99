import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { updateLedgerOnMatchChanges } from '../finances/match-ledger';
import { updateBracketOnMatchChange } from '../knockout/advance-bracket';
import { addParticipantOnMatchChange } from '../leagues/league-participants';
import { enqueueMatchNotifications } from '../notifications/match-notifications';
import type { MatchChange, SaveRelatedMatch } from './locked-match';
import { updateSecondLegOnMatchChange } from './outdated-shootout';

type Handler<Input> = (
  context: Context,
  transaction: Transaction,
  input: Input,
  saveRelatedMatch: SaveRelatedMatch,
) => Promise<void>;

/** For a handler that runs no query for most changes. */
function applyToEachChange(handleChange: Handler<MatchChange>): Handler<MatchChange[]> {
  return async (context, transaction, changes, saveRelatedMatch) => {
    for (const change of changes)
      await handleChange(context, transaction, change, saveRelatedMatch);
  };
}

/**
 * What follows from match changes, in their transaction. A handler that throws refuses them all.
 * A referee's change holds no league lock, so a handler must not take it.
 */
export const MATCH_CHANGE_HANDLERS: Handler<MatchChange[]>[] = [
  updateLedgerOnMatchChanges,
  enqueueMatchNotifications,
  applyToEachChange(updateSecondLegOnMatchChange),
  applyToEachChange(updateBracketOnMatchChange),
  applyToEachChange(addParticipantOnMatchChange),
];

import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { updateLedgerOnMatchChange } from '../finances/match-ledger';
import { updateBracketOnMatchChange } from '../knockout/advance-bracket';
import { enqueueMatchNotifications } from '../notifications/match-notifications';
import type { MatchChange, SaveRelatedMatch } from './locked-match';
import { updateSecondLegOnMatchChange } from './outdated-shootout';

type MatchChangeHandler = (
  context: Context,
  transaction: Transaction,
  change: MatchChange,
  saveRelatedMatch: SaveRelatedMatch,
) => Promise<void>;

/**
 * What follows from a match change, in its transaction. A handler that throws refuses the change.
 * A referee's change holds no league lock, so a handler must not take it.
 */
export const MATCH_CHANGE_HANDLERS: MatchChangeHandler[] = [
  updateLedgerOnMatchChange,
  enqueueMatchNotifications,
  updateSecondLegOnMatchChange,
  updateBracketOnMatchChange,
];

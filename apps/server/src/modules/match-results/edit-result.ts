import type { Context } from '../../context';
import { changeMatchAsOrganizer, type OrganizerChange } from './organizer-change';
import { createConfirmChange } from './status-changes';

/** Saves a change to a score or its events. With `shouldConfirm` it also confirms the result. */
export function editResult(
  context: Context,
  userId: string,
  matchId: string,
  change: OrganizerChange,
  { shouldConfirm }: { shouldConfirm?: boolean },
): Promise<{ version: number }> {
  const confirmation = shouldConfirm ? createConfirmChange() : undefined;
  return changeMatchAsOrganizer(context, userId, matchId, change, confirmation);
}

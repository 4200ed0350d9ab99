import { isReminderRecent, type OrganizerAction } from '@league/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiError } from '../client/api-error';
import { confirmMatchEndpoint, remindRefereeEndpoint } from '../endpoints/match-results';
import type { OrganizerMatch } from '../schemas/match-review';
import { useApiMutation } from './query-hooks';
import { useNow } from './use-now';

const REMINDER_TICK_MS = 30_000;

type FormAction = Exclude<OrganizerAction, 'confirm' | 'remind_referee'>;

/** The props of the sheet or dialog that an action opens. */
export interface OrganizerForm<Action extends FormAction = FormAction> {
  match: OrganizerMatch;
  action: Action;
  /** `completedAction` defaults to `action`. */
  onSaved(completedAction?: OrganizerAction): void;
  onClose(): void;
}

export interface OrganizerActions {
  /** Sends a confirmation or a reminder at once. Any other action sets `openForm`. */
  startAction(match: OrganizerMatch, action: OrganizerAction): void;
  getPendingAction(match: OrganizerMatch): OrganizerAction | null;
  openForm: OrganizerForm | null;
}

interface ActionListeners {
  onDone(action: OrganizerAction): void;
  onError(error: ApiError): void;
}

export function useOrganizerActions({ onDone, onError }: ActionListeners): OrganizerActions {
  const queryClient = useQueryClient();
  const [form, setForm] = useState<Pick<OrganizerForm, 'match' | 'action'> | null>(null);

  // A refusal means that the match on screen is out of date.
  function handleError(error: ApiError): void {
    if (!error.isTransportFailure) void queryClient.invalidateQueries();
    onError(error);
  }
  const confirmation = useApiMutation(confirmMatchEndpoint, {
    onSuccess: () => onDone('confirm'),
    onError: handleError,
  });
  const reminder = useApiMutation(remindRefereeEndpoint, {
    onSuccess: () => onDone('remind_referee'),
    onError: handleError,
  });

  return {
    startAction(match, action) {
      const params = { id: match.id };
      if (action === 'confirm')
        confirmation.mutate({ params, body: { expectedVersion: match.version } });
      else if (action === 'remind_referee') reminder.mutate({ params });
      else setForm({ match, action });
    },
    getPendingAction({ id }) {
      if (confirmation.isPending && confirmation.variables.params.id === id) return 'confirm';
      return reminder.isPending && reminder.variables.params.id === id ? 'remind_referee' : null;
    },
    openForm: form && {
      ...form,
      onClose: () => setForm(null),
      onSaved(completedAction = form.action) {
        setForm(null);
        onDone(completedAction);
      },
    },
  };
}

/** True until the referee of `match` may be reminded again. */
export function useIsRefereeReminded(match: OrganizerMatch): boolean {
  return isReminderRecent(match.refereeRemindedAt, useNow(REMINDER_TICK_MS));
}

import type { OrganizerAction } from '@league/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiError } from '../client/api-error';
import {
  cancelMatchEndpoint,
  confirmMatchEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
  remindRefereeEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
} from '../endpoints/match-results';
import { buildResultBody, type ResultAction, type ResultFormValues } from '../forms/result-form';
import type { OrganizerMatch } from '../schemas/match-review';
import { useApiMutation } from './query-hooks';

type FormAction = Exclude<OrganizerAction, 'confirm' | 'remind_referee'>;

/** The props of the sheet or dialog that an action opens. */
export interface OrganizerForm<Action extends FormAction = FormAction> {
  match: OrganizerMatch;
  action: Action;
  onSaved(): void;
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
      onSaved() {
        setForm(null);
        onDone(form.action);
      },
    },
  };
}

export interface FormSubmission<Values> {
  submit(values: Values): void;
  isPending: boolean;
  error: ApiError | null;
}

export function useResultSubmission({
  match,
  action,
  onSaved,
}: OrganizerForm<ResultAction>): FormSubmission<ResultFormValues> {
  const endpoint = action === 'edit_score' ? overrideScoreEndpoint : enterResultEndpoint;
  const { mutate, isPending, error } = useApiMutation(endpoint, { onSuccess: onSaved });
  const params = { id: match.id };
  return {
    submit: (values) => mutate({ params, body: buildResultBody(match, action, values) }),
    isPending,
    error,
  };
}

const STATUS_CHANGE_ENDPOINTS = {
  reopen: reopenMatchEndpoint,
  postpone: postponeMatchEndpoint,
  cancel: cancelMatchEndpoint,
  remove_override: removeScoreOverrideEndpoint,
};

/** An action whose form asks for a reason alone. */
export type StatusChangeAction = keyof typeof STATUS_CHANGE_ENDPOINTS;

export function useStatusChangeSubmission({
  match,
  action,
  onSaved,
}: OrganizerForm<StatusChangeAction>): FormSubmission<{ reason: string }> {
  const { mutate, isPending, error } = useApiMutation(STATUS_CHANGE_ENDPOINTS[action], {
    onSuccess: onSaved,
  });
  const shouldReopen = match.status === 'confirmed';
  return {
    submit: ({ reason }) => mutate({ params: { id: match.id }, body: { reason, shouldReopen } }),
    isPending,
    error,
  };
}

import { canConfirmOnSave, hasMatchEnded } from '@league/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ApiError } from '../client/api-error';
import {
  cancelMatchEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
} from '../endpoints/match-results';
import {
  listRefereeOptionsEndpoint,
  setMatchRefereeEndpoint,
  type RefereeOption,
} from '../endpoints/staff';
import { buildResultBody, type ResultAction, type ResultFormValues } from '../forms/result-form';
import type { MatchSummary } from '../schemas/match';
import { useApiMutation, useApiQuery } from './query-hooks';
import type { OrganizerForm } from './use-organizer-actions';

export interface FormSubmission<Values> {
  submit(values: Values): void;
  isPending: boolean;
  error: ApiError | null;
}

interface ResultSubmission extends FormSubmission<ResultFormValues> {
  canConfirm: boolean;
  submitAndConfirm(values: ResultFormValues): void;
  /** True when the latest request came from `submitAndConfirm`. */
  isConfirming: boolean;
}

export function useResultSubmission({
  match,
  action,
  onSaved,
}: OrganizerForm<ResultAction>): ResultSubmission {
  const endpoint = action === 'edit_score' ? overrideScoreEndpoint : enterResultEndpoint;
  const [isMatchOutdated, setIsMatchOutdated] = useState(false);
  const { mutate, variables, isPending, error } = useApiMutation(endpoint, {
    onSuccess: (_response, { body }) => onSaved(body.shouldConfirm ? 'confirm' : action),
    onError({ code }) {
      if (code === 'match_changed') setIsMatchOutdated(true);
    },
  });
  const params = { id: match.id };
  // The version keeps the organizer from confirming cards that arrived after the form opened.
  const confirmation = { shouldConfirm: true, expectedVersion: match.version };
  return {
    submit: (values) => mutate({ params, body: buildResultBody(match, action, values) }),
    canConfirm: !isMatchOutdated && canConfirmOnSave(match, action),
    submitAndConfirm: (values) =>
      mutate({ params, body: { ...buildResultBody(match, action, values), ...confirmation } }),
    isConfirming: variables?.body.shouldConfirm === true,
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

export interface StatusChangeForm extends Omit<OrganizerForm<StatusChangeAction>, 'match'> {
  match: MatchSummary;
  initiallyIncludesSameDay?: boolean;
}

interface StatusChangeSubmission extends FormSubmission<{ reason: string }> {
  /** For `postpone`: also postpones the league's other matches on the same date. */
  includesSameDay: boolean;
  toggleSameDay(): void;
  /** True when `postpone` or `cancel` also removes the match's result and events. */
  shouldDiscardResult: boolean;
}

export function useStatusChangeSubmission({
  match,
  action,
  initiallyIncludesSameDay = false,
  onSaved,
}: StatusChangeForm): StatusChangeSubmission {
  const [includesSameDay, setIncludesSameDay] = useState(initiallyIncludesSameDay);
  const { mutate, isPending, error } = useApiMutation(STATUS_CHANGE_ENDPOINTS[action], {
    onSuccess: () => onSaved(),
  });
  const shouldReopen = match.status === 'confirmed';
  const shouldDiscardResult =
    (action === 'postpone' || action === 'cancel') && hasMatchEnded(match.status);
  const options = { shouldReopen, includesSameDay, shouldDiscardResult };
  return {
    submit: ({ reason }) => mutate({ params: { id: match.id }, body: { reason, ...options } }),
    shouldDiscardResult,
    includesSameDay,
    toggleSameDay: () => setIncludesSameDay(!includesSameDay),
    isPending,
    error,
  };
}

interface RefereeSelection {
  query: UseQueryResult<{ referees: RefereeOption[] }, ApiError>;
  refereeId: string | null;
  selectReferee(refereeId: string | null): void;
  isChanged: boolean;
  submission: FormSubmission<void>;
}

export function useRefereeSelection({
  match,
  onSaved,
}: Omit<OrganizerForm, 'action'>): RefereeSelection {
  const params = { id: match.id };
  const query = useApiQuery(listRefereeOptionsEndpoint, { params });
  const { mutate, isPending, error } = useApiMutation(setMatchRefereeEndpoint, {
    onSuccess: () => onSaved(),
  });
  const assignedId = match.referee?.id ?? null;
  const [refereeId, selectReferee] = useState(assignedId);
  const submission = { submit: () => mutate({ params, body: { refereeId } }), isPending, error };
  return { query, refereeId, selectReferee, isChanged: refereeId !== assignedId, submission };
}

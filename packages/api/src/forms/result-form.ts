import { getAwardedScore, isShootoutNeeded, MATCH_OUTCOMES } from '@league/domain';
import * as z from 'zod';
import type { EndpointBody } from '../endpoint';
import type { enterResultEndpoint } from '../endpoints/match-results';
import { reasonSchema, scoreSchema } from '../schemas/fields';
import type { OrganizerMatch } from '../schemas/match-review';

const resultFormSchema = z.object({
  outcome: z.enum(MATCH_OUTCOMES),
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  homeShootoutScore: scoreSchema,
  awayShootoutScore: scoreSchema,
  reason: reasonSchema,
});
export type ResultFormValues = z.infer<typeof resultFormSchema>;

/** True when the form must ask for a shoot-out score. */
export function hasShootoutFields(match: OrganizerMatch, values: ResultFormValues): boolean {
  return values.outcome === 'played' && isShootoutNeeded(match, values);
}

export function createResultFormSchema(match: OrganizerMatch): typeof resultFormSchema {
  return resultFormSchema.refine(
    (values) =>
      !hasShootoutFields(match, values) || values.homeShootoutScore !== values.awayShootoutScore,
    { path: ['awayShootoutScore'], message: 'must differ from homeShootoutScore' },
  );
}

export function getResultFormDefaults(match: OrganizerMatch): ResultFormValues {
  return {
    outcome: match.outcome,
    homeScore: match.homeScore,
    awayScore: match.awayScore,
    homeShootoutScore: match.homeShootoutScore ?? 0,
    awayShootoutScore: match.awayShootoutScore ?? 0,
    reason: '',
  };
}

/** `edit_score` changes the score alone; `enter_result` also sets the outcome and reports it. */
export type ResultAction = 'edit_score' | 'enter_result';

/** False when the league's rules set the score. */
export function hasScoreFields(
  match: OrganizerMatch,
  action: ResultAction,
  values: ResultFormValues,
): boolean {
  return action === 'edit_score' || getAwardedScore(values.outcome, match.league) === null;
}

export function buildResultBody(
  match: OrganizerMatch,
  action: ResultAction,
  values: ResultFormValues,
): EndpointBody<typeof enterResultEndpoint> {
  return {
    ...values,
    ...(!hasScoreFields(match, action, values) && getAwardedScore(values.outcome, match.league)),
    ...(!hasShootoutFields(match, values) && { homeShootoutScore: null, awayShootoutScore: null }),
    shouldReopen: match.status === 'confirmed',
  };
}

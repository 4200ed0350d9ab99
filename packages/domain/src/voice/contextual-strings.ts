import { PLAYER_EVENT_TYPES } from '../match/match-event';
import { VOCABULARIES } from './vocabularies';
import type { PhraseKind } from './vocabulary';
import type { VoiceContext } from './voice-command';

/** Phrases that bias the recogniser towards the grammar, within the 100 that iOS accepts. */
export function listVoiceContextualStrings(context: VoiceContext): string[] {
  const { phrases } = VOCABULARIES[context.language];
  const listUsualForms = (kinds: readonly PhraseKind[]): string[] =>
    kinds.flatMap((kind) => phrases[kind].slice(0, 1));

  const teams = [context.homeTeamName, context.awayTeamName, ...listUsualForms(['home', 'away'])];
  const events = listUsualForms(PLAYER_EVENT_TYPES);
  const modifiers = listUsualForms([
    'number_marker',
    'in',
    'out',
    'replaces',
    'own_goal_qualifier',
  ]);
  const teamEvents = events.flatMap((event) => teams.map((team) => `${event} ${team}`));
  return [...new Set([...teams, ...events, ...modifiers, ...teamEvents])];
}

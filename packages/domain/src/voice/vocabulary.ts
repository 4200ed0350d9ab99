import type { PlayerEventType, TeamSide } from '../match/match-event';

/** The meaning of a phrase in a voice command. */
export type PhraseKind =
  | PlayerEventType
  | TeamSide
  // Refers to a team without deciding which.
  | 'either_team'
  // Turns a goal into an own goal from any position: "gol del 4 en propia puerta".
  | 'own_goal_qualifier'
  | 'number_marker'
  | 'in'
  | 'out'
  | 'for'
  | 'replaces'
  | 'instead_of'
  | 'filler'
  // Denies or retracts the event.
  | 'negation'
  // Unlisted words are invalid too. Listing one keeps it invalid when a team name contains it.
  | 'invalid';

export interface Vocabulary {
  /** The first phrase of a kind is its usual form, which biases the recogniser. */
  phrases: Record<PhraseKind, readonly string[]>;
  /** Every accepted spelling of an integer from 0 to 99, without accents. */
  spellNumber: (value: number) => string[];
  /** Homophones that count as numbers only directly after a number marker. */
  misheardNumbers: ReadonlyMap<string, number>;
  /** Homophones that count as "goal" only as the first word. */
  misheardGoalWords: readonly string[];
}

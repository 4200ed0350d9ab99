import type { Language } from '../language';
import { LIMITS } from '../limits';
import { PLAYER_EVENT_TYPES, type PlayerEventType } from '../match/match-event';
import { findFirstDirection } from './substitution';
import { isTeamSide, type Token, type TokenKind } from './tokenizer';
import type { VoiceCommand } from './voice-command';

const PATTERN_KINDS: TokenKind[] = ['number', 'in', 'out', 'for', 'replaces', 'instead_of'];

// "number for" is left out: "goal twenty for" may be a misheard 24.
const SINGLE_PLAYER_PATTERNS = ['number', 'for number'];

/** The one command that accounts for every token, or null. */
export function interpretTokens(tokens: Token[], language: Language): VoiceCommand | null {
  const kinds = tokens.map(({ kind }) => kind).filter((kind) => kind !== 'filler');
  if (kinds.includes('invalid') || kinds.includes('negation')) return null;

  const numbers = tokens.filter(({ kind }) => kind === 'number').map(({ text }) => Number(text));
  if (numbers.some((value) => value < 1 || value > LIMITS.shirtNumber)) return null;

  const [teamSide, secondTeamSide] = new Set(kinds.filter(isTeamSide));
  if (secondTeamSide) return null;

  const command = interpretEvent(kinds, numbers, language);
  return command && teamSide ? { ...command, teamSide } : command;
}

function interpretEvent(
  kinds: TokenKind[],
  [firstNumber, secondNumber]: number[],
  language: Language,
): VoiceCommand | null {
  const [type, secondType] = collectEventTypes(kinds);
  if (secondType || !firstNumber) return null;

  // "Own goal for home" can name the player's side or the side that gains the goal.
  if (type === 'own_goal' && kinds.some((_, index) => isTeamPreposition(kinds, index))) return null;

  const pattern = kinds
    .filter((kind, index) => PATTERN_KINDS.includes(kind) && !isTeamPreposition(kinds, index))
    .join(' ');
  if (type && type !== 'sub') {
    return SINGLE_PLAYER_PATTERNS.includes(pattern) ? { type, shirtNumber: firstNumber } : null;
  }

  const direction = findFirstDirection(pattern, { hasEventWord: type === 'sub', language });
  if (!direction || !secondNumber || firstNumber === secondNumber) return null;
  return direction === 'out'
    ? { type: 'sub', shirtNumber: firstNumber, shirtNumberIn: secondNumber }
    : { type: 'sub', shirtNumber: secondNumber, shirtNumberIn: firstNumber };
}

/** Synonyms count once: "red card, 5 sent off" is one event. */
function collectEventTypes(kinds: TokenKind[]): Set<PlayerEventType> {
  const types = new Set(PLAYER_EVENT_TYPES.filter((type) => kinds.includes(type)));
  if (kinds.includes('own_goal_qualifier')) {
    types.delete('goal');
    types.add('own_goal');
  }
  return types;
}

function isTeamPreposition(kinds: TokenKind[], index: number): boolean {
  const nextKind = kinds[index + 1];
  return kinds[index] === 'for' && (isTeamSide(nextKind) || nextKind === 'either_team');
}

import type { Vocabulary } from './vocabulary';

// prettier-ignore
const NUMBERS_BELOW_TWENTY = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
const TENS = ['ten', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

function spellNumber(value: number): string[] {
  const word = NUMBERS_BELOW_TWENTY[value];
  if (word) return [word];
  const tens = TENS[Math.floor(value / 10) - 1];
  if (!tens) return [];
  return [value % 10 === 0 ? tens : `${tens} ${NUMBERS_BELOW_TWENTY[value % 10]}`];
}

export const ENGLISH_VOCABULARY: Vocabulary = {
  // prettier-ignore
  phrases: {
    goal: [
      'goal', 'gol', 'goal scored', 'scored by', 'scored a goal', 'scores a goal', 'penalty goal',
    ],
    own_goal: [
      'own goal', 'owngoal', 'own goal scored', 'scored an own goal', 'scores an own goal',
    ],
    yellow: [
      'yellow card', 'yellow', 'yellow card on', 'yellow on', 'second yellow', 'second yellow card',
      '2nd yellow', '2nd yellow card', 'booking', 'second booking', 'booked', 'caution',
      'cautioned',
    ],
    red: [
      'red card', 'red', 'red card on', 'red on', 'read card', 'straight red', 'straight red card',
      'sent off', 'send off', 'sending off', 'dismissed',
    ],
    sub: [
      'substitution', 'sub', 'subs', 'subbed', 'substitute', 'substituted', 'change', 'swap',
      'replace', 'replaced by', 'replaced with',
    ],
    home: ['home', 'hosts'],
    away: ['away', 'visitor', 'visitors', 'visiting'],
    either_team: ['club', 'fc', 'afc'],
    own_goal_qualifier: ['own net', 'in his own net', 'in her own net'],
    number_marker: ['number', '#', 'num', 'shirt', 'jersey'],
    in: [
      'on', 'in', 'comes on', 'coming on', 'goes on', 'going on', 'comes in', 'coming in',
      'bring on',
    ],
    out: [
      'off', 'out', 'comes off', 'coming off', 'goes off', 'going off', 'comes out', 'goes out',
      'take off',
    ],
    for: ['for', 'to', 'with', 'x'],
    replaces: ['replaces', 'replacing', 'replaced'],
    instead_of: ['instead of', 'in place of'],
    filler: [
      'a', 'an', 'the', 'by', 'of', 'from', 'and', 'is', 'gets', 'player', 'team', 'side', 'please',
      'thanks', 'ok', 'okay', 'so', 'now', 'um', 'uh', 'er', 'erm', 'record', 'add',
    ],
    negation: ['no', 'not', 'never', 'almost', 'nearly', 'disallowed', 'cancel', 'undo', 'offside'],
    invalid: [
      'kick', 'corner', 'minute', 'away from', 'a red one', 'the red one', 'a yellow one',
      'the yellow one',
    ],
  },
  spellNumber,
  misheardNumbers: new Map(
    Object.entries({ won: 1, to: 2, too: 2, tree: 3, free: 3, for: 4, fore: 4, ate: 8 }),
  ),
  // "go" is left out: "go number 9" is a cheer.
  misheardGoalWords: ['gold', 'cold', 'coal'],
};

import type { TeamSide } from '../match/match-event';
import { buildPhraseTable } from './phrase-table';
import { VOCABULARIES } from './vocabularies';
import type { PhraseKind, Vocabulary } from './vocabulary';
import type { VoiceContext } from './voice-command';
import { isNumeric, segmentWords, splitWords } from './words';

export type TokenKind = PhraseKind | 'number';

export interface Token {
  kind: TokenKind;
  /** Digits for a `number`. */
  text: string;
}

export function tokenizeTranscript(transcript: string, context: VoiceContext): Token[] {
  const words = splitWords(transcript, context.language);
  const tokens = segmentWords(words, buildPhraseTable(context)).map(({ text, value }): Token => ({
    kind: value ?? (isNumeric(text) ? 'number' : 'invalid'),
    text,
  }));
  return correctMishearings(tokens, VOCABULARIES[context.language]);
}

export function isTeamSide(kind: TokenKind | undefined): kind is TeamSide {
  return kind === 'home' || kind === 'away';
}

function correctMishearings(tokens: Token[], vocabulary: Vocabulary): Token[] {
  const hasTeamOrMarker = tokens.some(({ kind }) => isTeamSide(kind) || kind === 'number_marker');

  return tokens.map((token, index) => {
    const misheardNumber = vocabulary.misheardNumbers.get(token.text);
    const isNumberExpected =
      tokens[index - 1]?.kind === 'number_marker' && tokens[index + 1]?.kind !== 'number';
    if (misheardNumber && isNumberExpected) return { kind: 'number', text: String(misheardNumber) };

    const isMisheardGoal =
      token.kind === 'invalid' && vocabulary.misheardGoalWords.includes(token.text);
    if (isMisheardGoal && index === 0 && hasTeamOrMarker) return { ...token, kind: 'goal' };

    return token;
  });
}

import { LANGUAGES } from '../language';
import { interpretTokens } from './interpreter';
import { tokenizeTranscript } from './tokenizer';
import type { VoiceCommand, VoiceContext } from './voice-command';

/** Null unless the whole of `transcript` describes exactly one event. */
export function parseVoiceCommand(transcript: string, context: VoiceContext): VoiceCommand | null {
  return interpretTokens(tokenizeTranscript(transcript, context), context.language);
}

function hasNegation(transcript: string, context: VoiceContext): boolean {
  return tokenizeTranscript(transcript, context).some(({ kind }) => kind === 'negation');
}

/**
 * The first of `transcripts` that parses, in `context.language` or else in another. Recognisers list
 * the likeliest first, so a negation ends the search: a later one may only have lost the "no".
 */
export function parseVoiceAlternatives(
  transcripts: readonly string[],
  context: VoiceContext,
): { transcript: string; command: VoiceCommand } | null {
  for (const transcript of transcripts) {
    for (const language of new Set([context.language, ...LANGUAGES])) {
      const command = parseVoiceCommand(transcript, { ...context, language });
      if (command) return { transcript, command };
      if (hasNegation(transcript, { ...context, language })) return null;
    }
  }
  return null;
}

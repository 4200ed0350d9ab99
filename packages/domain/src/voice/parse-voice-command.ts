import { interpretTokens } from './interpreter';
import { tokenizeTranscript } from './tokenizer';
import type { VoiceCommand, VoiceContext } from './voice-command';

/** Null unless the whole of `transcript` describes exactly one event. */
export function parseVoiceCommand(transcript: string, context: VoiceContext): VoiceCommand | null {
  return interpretTokens(tokenizeTranscript(transcript, context), context.language);
}

/** The command of the first alternative that parses. Recognisers list the likeliest first. */
export function parseVoiceAlternatives(
  transcripts: readonly string[],
  context: VoiceContext,
): VoiceCommand | null {
  for (const transcript of transcripts) {
    const command = parseVoiceCommand(transcript, context);
    if (command) return command;
  }
  return null;
}

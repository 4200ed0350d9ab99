import {
  listVoiceContextualStrings,
  parseVoiceAlternatives,
  type MatchTime,
  type TeamSide,
  type VoiceCommand,
  type VoiceContext,
} from '@league/domain';
import { assign, fromCallback, setup, type ActorRefFrom } from 'xstate';
import type { Speech, SpeechEvent, SpeechFailure } from '../../../device/speech';
import type { PlayerEntry } from '../console/player-entry';

export const CONFIRMATION_DELAY_MS = 5000;
/** A noisy touchline may never give the recogniser the silence that ends a phrase. */
const LISTENING_TIMEOUT_MS = 10_000;
const RESULT_TIMEOUT_MS = LISTENING_TIMEOUT_MS + 4000;

export interface VoiceDependencies {
  speech: Speech;
  getVoiceContext(): VoiceContext;
  getMatchTime(): MatchTime;
  saveEntry(entry: PlayerEntry): void;
}

export type TimedCommand = VoiceCommand & { time: MatchTime };

interface VoiceState extends VoiceDependencies {
  locale: string;
  transcript: string;
  command: TimedCommand | null;
  failure: SpeechFailure;
}

type VoiceEvent =
  | SpeechEvent
  | { type: 'listen' | 'finish' | 'undo' | 'close' | 'background' }
  | { type: 'ready'; locale: string }
  | { type: 'selectTeam'; side: TeamSide }
  | { type: 'permission'; isDenied: boolean };

/** Null until the command names a team. */
export function buildVoiceEntry(command: TimedCommand | null): PlayerEntry | null {
  if (!command?.teamSide) return null;
  const { type, teamSide, shirtNumber, shirtNumberIn = null, time } = command;
  return { type, side: teamSide, shirtNumber, shirtNumberIn, time };
}

async function prepareRecognizer({ speech, getVoiceContext }: VoiceState): Promise<VoiceEvent> {
  const locale = await speech.findOfflineLocale(getVoiceContext().language);
  if (locale === null) return { type: 'failure', failure: 'missing_pack' };
  const isGranted = await speech.requestMicrophone();
  return isGranted ? { type: 'ready', locale } : { type: 'failure', failure: 'denied' };
}

function parseResult(state: VoiceState, alternatives: string[]): Partial<VoiceState> {
  const parsed = parseVoiceAlternatives(alternatives, state.getVoiceContext());
  if (!parsed) return { transcript: alternatives[0] ?? '', failure: 'not_understood' };
  const command = { ...parsed.command, time: state.getMatchTime() };
  return { transcript: parsed.transcript, command };
}

export const voiceMachine = setup({
  types: {} as { context: VoiceState; input: VoiceDependencies; events: VoiceEvent },
  actors: {
    preparation: fromCallback<VoiceEvent, VoiceState>(({ input, sendBack }) => {
      prepareRecognizer(input).then(sendBack, () =>
        sendBack({ type: 'failure', failure: 'unavailable' }),
      );
    }),
    recognizer: fromCallback<VoiceEvent, VoiceState>(({ input, sendBack }) => {
      const contextualStrings = listVoiceContextualStrings(input.getVoiceContext());
      return input.speech.startListening({ locale: input.locale, contextualStrings }, sendBack);
    }),
  },
  actions: {
    finishListening: ({ context }) => context.speech.finishListening(),
    saveCommand: ({ context }) => {
      const entry = buildVoiceEntry(context.command);
      if (entry) context.saveEntry(entry);
    },
  },
}).createMachine({
  id: 'voice',
  context: ({ input }) => ({
    ...input,
    locale: '',
    transcript: '',
    command: null,
    failure: 'not_understood',
  }),
  initial: 'idle',
  on: {
    listen: '.preparing',
    close: '.idle',
    failure: { target: '.failed', actions: assign({ failure: ({ event }) => event.failure }) },
  },
  states: {
    idle: { on: { permission: { guard: ({ event }) => event.isDenied, target: 'denied' } } },
    denied: { on: { permission: { guard: ({ event }) => !event.isDenied, target: 'idle' } } },
    // It ignores `background`, because the permission dialog also takes the app out of focus.
    preparing: {
      entry: assign({ transcript: '', command: null }),
      invoke: { src: 'preparation', input: ({ context }) => context },
      on: {
        ready: { target: 'listening', actions: assign({ locale: ({ event }) => event.locale }) },
      },
    },
    listening: {
      invoke: { src: 'recognizer', input: ({ context }) => context },
      after: {
        [LISTENING_TIMEOUT_MS]: { actions: 'finishListening' },
        [RESULT_TIMEOUT_MS]: { target: 'failed', actions: assign({ failure: 'unavailable' }) },
      },
      on: {
        partial: { actions: assign({ transcript: ({ event }) => event.transcript }) },
        finish: { actions: 'finishListening' },
        result: {
          target: 'parsed',
          actions: assign(({ context, event }) => parseResult(context, event.alternatives)),
        },
        background: { target: 'failed', actions: assign({ failure: 'interrupted' }) },
      },
    },
    parsed: {
      always: [
        { guard: ({ context }) => context.command === null, target: 'failed' },
        { guard: ({ context }) => !context.command?.teamSide, target: 'selectingTeam' },
        { target: 'confirming' },
      ],
    },
    selectingTeam: {
      on: {
        selectTeam: {
          target: 'confirming',
          actions: assign({
            command: ({ context: { command }, event }) =>
              command && { ...command, teamSide: event.side },
          }),
        },
      },
    },
    // Every way out saves the event, except Undo.
    confirming: {
      after: { [CONFIRMATION_DELAY_MS]: { target: 'idle', actions: 'saveCommand' } },
      on: {
        undo: 'idle',
        close: { target: 'idle', actions: 'saveCommand' },
        background: { target: 'idle', actions: 'saveCommand' },
        listen: { target: 'preparing', actions: 'saveCommand' },
      },
    },
    failed: {
      always: { guard: ({ context }) => context.failure === 'denied', target: 'denied' },
    },
  },
});

export type VoiceActor = ActorRefFrom<typeof voiceMachine>;

import { createPreviewSpeech } from '@league/preview/preview-speech';
import { DEFAULT_SWITCHES } from '@league/preview/protocol';
import { createActor, SimulatedClock, waitFor } from 'xstate';
import { createStore } from 'zustand';
import { voiceMachine } from './voice-machine';

const TIME = { period: 2, minute: 67, addedMinute: 0 };
const HOME_GOAL = { type: 'goal', side: 'home', shirtNumber: 9, shirtNumberIn: null, time: TIME };

/** Presses Voice and waits until the flow listens or has failed. */
async function startVoiceFlow(switches = {}) {
  const speech = createPreviewSpeech(createStore(() => ({ ...DEFAULT_SWITCHES, ...switches })));
  const clock = new SimulatedClock();
  const savedEntries = [];
  const input = {
    speech,
    getVoiceContext: () => ({ language: 'es', homeTeamName: 'Ribera', awayTeamName: 'Norte' }),
    getMatchTime: () => TIME,
    saveEntry: (entry) => savedEntries.push(entry),
  };
  const actor = createActor(voiceMachine, { input, clock }).start();
  actor.send({ type: 'listen' });
  await waitFor(actor, ({ value }) => value !== 'preparing');
  return { actor, speech, clock, savedEntries };
}

test.each(['close', 'background', 'listen'])(
  'saves once on %s during the countdown',
  async (type) => {
    const { actor, speech, clock, savedEntries } = await startVoiceFlow();
    speech.sayPhrase('gol del 9 local');

    actor.send({ type });
    clock.increment(5000);

    expect(savedEntries).toEqual([HOME_GOAL]);
  },
);

test('saves nothing after Undo', async () => {
  const { actor, speech, clock, savedEntries } = await startVoiceFlow();
  speech.sayPhrase('gol del 9 local');

  actor.send({ type: 'undo' });
  clock.increment(5000);

  expect(savedEntries).toEqual([]);
});

test('starts the countdown only once a missing team is selected', async () => {
  const { actor, speech, clock, savedEntries } = await startVoiceFlow();
  speech.sayPhrase('gol del 9');
  clock.increment(60_000);

  actor.send({ type: 'selectTeam', side: 'away' });
  clock.increment(5000);

  expect(savedEntries).toEqual([{ ...HOME_GOAL, side: 'away' }]);
});

test('fails as not understood for a phrase outside the grammar', async () => {
  const { actor, speech } = await startVoiceFlow();

  speech.sayPhrase('venga árbitro');

  expect(actor.getSnapshot()).toMatchObject({
    value: 'failed',
    context: { failure: 'not_understood' },
  });
});

test('fails as interrupted when the app loses focus while listening', async () => {
  const { actor } = await startVoiceFlow();

  actor.send({ type: 'background' });

  expect(actor.getSnapshot().context.failure).toBe('interrupted');
});

test('asks the recogniser for its result after 10 s without silence', async () => {
  const { speech, clock } = await startVoiceFlow();
  const finishListening = jest.spyOn(speech, 'finishListening');

  clock.increment(10_000);

  expect(finishListening).toHaveBeenCalledTimes(1);
});

test('does not listen without a voice pack', async () => {
  const { actor } = await startVoiceFlow({ isVoicePackInstalled: false });

  expect(actor.getSnapshot().context.failure).toBe('missing_pack');
});

test('enters the denied state when the permission request is refused', async () => {
  const { actor } = await startVoiceFlow({ isMicrophoneAllowed: false });

  expect(actor.getSnapshot().value).toBe('denied');
});

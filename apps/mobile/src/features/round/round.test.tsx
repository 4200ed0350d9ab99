import { postponeMatchEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  getMatch,
  playAndConfirmMatch,
  scheduleMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import {
  createAbandonedMatchFixture,
  createConflictFixture,
} from '@league/test-support/review-fixtures';
import { fireEvent, screen } from '@testing-library/react-native';

const openRound = (match) => renderApp({ user: match.league.organizer, path: '/round' });
const openReview = (match) =>
  renderApp({ user: match.league.organizer, path: `/matches/${match.id}/review` });

test('shows a report that arrives while the round is open', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  await openRound(match);
  await screen.findByText('No report');

  await submitReport(match);

  expect(await screen.findByText('Reported')).toBeOnTheScreen();
});

test('switches to the next round', async () => {
  const match = await createMatchFixture(app);
  const nextRound = { round: 2, kickoffAt: '2099-01-10T10:00:00Z', venue: 'La Estación' };
  await scheduleMatch(match.league, match.away, match.home, nextRound);
  await openRound(match);

  await pressButton('Next round');

  expect(await screen.findByText('La Estación')).toBeOnTheScreen();
});

test('disables Remind after a reminder', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  await openRound(match);

  await pressButton('Remind');

  expect(await screen.findByRole('button', { name: 'Reminded' })).toBeDisabled();
});

test("enters a walkover with the league's score", async () => {
  const match = await createMatchFixture(app);
  await openReview(match);

  await pressButton('Enter result or walkover');
  await pressButton('Walkover: Atlético Ribera didn’t appear', 'radio');
  await pressButton('Committee decision');
  await pressButton('Save');

  expect(await screen.findByText('0–3')).toBeOnTheScreen();
});

test('confirms a result as it is entered', async () => {
  const match = await createMatchFixture(app);
  await openReview(match);
  await pressButton('Enter result or walkover');
  await pressButton('Increase Unión Norte goals');
  await pressButton('Paper match sheet');

  await pressButton('Save and confirm');

  await screen.findByText('Confirmed');
  expect(await getMatch(match)).toMatchObject({ status: 'confirmed', awayScore: 1 });
});

test('offers only Save after the match changed under the form', async () => {
  const match = await createMatchFixture(app);
  await openReview(match);
  await pressButton('Enter result or walkover');
  await pressButton('Paper match sheet');
  await finishMatch(match);

  await pressButton('Save and confirm');

  await screen.findByText(/The match changed while you were looking/);
  expect(screen.queryByRole('button', { name: 'Save and confirm' })).toBeNull();
});

test('asks for a shoot-out winner when an edit levels a confirmed score', async () => {
  const match = await createMatchFixture(app, { pointsShootoutWin: 1 });
  await playAndConfirmMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  await openReview(match);
  await pressButton('Edit score');
  await pressButton('Increase Unión Norte goals');
  await fillField('Reason', 'A goal was missed');
  await pressButton('Save');
  await screen.findByText('A shoot-out needs a winner');

  await pressButton('Increase Unión Norte penalties');
  await pressButton('Save');

  await screen.findByText('0–1 on penalties');
  expect(await getMatch(match)).toMatchObject({
    status: 'reported',
    awayScore: 1,
    awayShootoutScore: 1,
  });
});

test('keeps the typed reason when saving fails offline', async () => {
  const match = await createMatchFixture(app);
  const device = await openReview(match);
  await pressButton('Enter result or walkover');
  await fillField('Reason', 'The referee phoned');
  device.setAirplaneMode(true);

  await pressButton('Save');

  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The referee phoned');
});

test("resolves a conflict with the referee's version less an unticked goal", async () => {
  const match = await createConflictFixture(app);
  await openReview(match);

  await pressButton(/Referee’s phone/, 'radio');
  await pressButton(/Goal · Hugo Nieto/, 'checkbox');
  await pressButton('Resolve conflict');
  await pressButton('Checked with the referee');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Confirm result' });
  expect(await getMatch(match)).toMatchObject({
    homeScore: 1,
    awayScore: 1,
    hasScoreOverride: false,
  });
});

describe('rescheduling', () => {
  // 10:00 in Madrid, where summer time starts on 25 March 2040.
  const SATURDAY = { kickoffAt: '2040-03-17T09:00:00.000Z' };

  test("schedules a postponed match at the chosen time of the league's time zone", async () => {
    const match = await createMatchFixture(app, {}, SATURDAY);
    await changeMatch(match, postponeMatchEndpoint);
    await openReview(match);

    await pressButton('Set a new date');
    await fillField('Date', '2040-04-01');
    await fillField('Kick-off', '11:05');
    await pressButton('Set for Sun 1 Apr 11:05');

    await screen.findByText('Scheduled');
    expect(await getMatch(match)).toMatchObject({ kickoffAt: '2040-04-01T09:05:00.000Z' });
  });

  test('postpones an abandoned match after a warning about its result', async () => {
    await openReview(await createAbandonedMatchFixture(app));

    await pressButton('Postpone match');
    await screen.findByText(/goals and cards of this match are removed/);
    await fillField('Reason', 'To be replayed');
    fireEvent.press(screen.getAllByRole('button', { name: 'Postpone match' }).at(-1));

    expect(await screen.findByRole('button', { name: 'Set a new date' })).toBeOnTheScreen();
  });

  test('corrects the date of a confirmed match', async () => {
    const match = await createMatchFixture(app, {}, { kickoffAt: '2020-01-04T09:00:00.000Z' });
    await playAndConfirmMatch(match);
    await openReview(match);

    await pressButton('Change date or pitch');
    await fillField('Date', '2020-01-08');
    await pressButton(/^Set for/);

    await screen.findByText('Match moved');
    expect(await getMatch(match)).toMatchObject({ kickoffAt: '2020-01-08T09:00:00.000Z' });
  });

  test('warns when a match is moved to an occupied venue', async () => {
    const match = await createMatchFixture(app, {}, SATURDAY);
    await scheduleMatch(match.league, match.away, match.home, { ...SATURDAY, venue: 'El Soto' });
    await openReview(match);

    await pressButton('Change date or pitch');
    await pressButton('El Soto', 'radio');
    await pressButton(/^Set for/);

    expect(await screen.findByText(/El Soto has two matches at once/)).toBeOnTheScreen();
  });
});

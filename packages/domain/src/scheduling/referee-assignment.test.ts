import { expect, test } from 'vitest';
import { distributeReferees } from './referee-assignment';

function buildInterval(startMs) {
  return { startMs, endMs: startMs + 100 };
}

function buildReferee(userId, fields = {}) {
  return { userId, matchCount: 0, bookings: [], ...fields };
}

function getAssignedIds(startTimesMs, referees) {
  return distributeReferees(startTimesMs.map(buildInterval), referees).map(
    (assignment) => assignment.refereeId,
  );
}

test('shares matches evenly', () => {
  const referees = [buildReferee('ana'), buildReferee('luis')];

  expect(getAssignedIds([0, 100, 200, 300], referees)).toEqual(['ana', 'luis', 'ana', 'luis']);
});

test('counts the matches that a referee already has', () => {
  const referees = [buildReferee('ana', { matchCount: 2 }), buildReferee('luis')];

  expect(getAssignedIds([0, 100], referees)).toEqual(['luis', 'luis']);
});

test('skips a referee with an overlapping booking', () => {
  const referees = [buildReferee('ana', { bookings: [buildInterval(50)] }), buildReferee('luis')];

  expect(getAssignedIds([0], referees)).toEqual(['luis']);
});

test('leaves a match unassigned rather than create a clash', () => {
  expect(getAssignedIds([0, 50], [buildReferee('ana')])).toEqual(['ana', null]);
});

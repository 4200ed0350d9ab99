import { expect, test } from 'vitest';
import { planRosterImport } from './plan-roster-import';

const storedPlayer = {
  membershipId: 'm',
  teamName: 'Ribera',
  displayName: 'Muñoz',
  shirtNumber: 1,
};

function planPlayers(...players) {
  const rows = players.map(([displayName, shirtNumber]) => ({
    teamName: 'RIBERA',
    displayName,
    shirtNumber,
  }));
  return planRosterImport(rows, { teams: [], players: [storedPlayer] });
}

test.each([1, null])('leaves a known player with shirt number %s unchanged', (shirtNumber) => {
  expect(planPlayers(['MUNOZ', shirtNumber])).toMatchObject([{ action: 'unchanged' }]);
});

test('changes the number of a known player', () => {
  expect(planPlayers(['Muñoz', 9])).toMatchObject([
    { action: 'update', player: { membershipId: 'm', shirtNumber: 9 } },
  ]);
});

test('creates a second player with the same name when both are listed', () => {
  const plan = planPlayers(['Muñoz', 9], ['Muñoz', 1]);

  expect(plan.map((row) => row.action)).toEqual(['create', 'unchanged']);
});

test('assigns the lowest number that nobody holds or asks for', () => {
  expect(planPlayers(['Ana', null], ['Eva', 2])[0].player.shirtNumber).toBe(3);
});

test('rejects a number that a stored player holds', () => {
  expect(planPlayers(['Ana', 1])[0].rejection).toBe('shirt_number_taken');
});

test('rejects a number that an earlier row takes', () => {
  expect(planPlayers(['Ana', 5], ['Eva', 5])[1].rejection).toBe('shirt_number_taken');
});

test('rejects a row that repeats an earlier one', () => {
  expect(planPlayers(['Ana', 5], ['ana', 5])[1].rejection).toBe('duplicate_player');
});

test('rejects the 100th player of a team', () => {
  const players = Array.from({ length: 99 }, (_, index) => [`Player ${index}`, null]);

  expect(planPlayers(...players).at(-1).rejection).toBe('roster_full');
});

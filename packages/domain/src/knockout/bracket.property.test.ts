import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVEL_TIE_RULES } from '../match/shootout';
import { computeBracket, findChampion, findTiePairing, listRoundSizes } from './bracket';
import { planTies } from './plan-ties';
import { getLegSides, isEntrant } from './tie';

const RUNS_PER_TEAM_COUNT = 4;
const LEG = { kickoffAt: '2027-05-01T10:00:00.000Z', venue: null };

const roundArbitrary = fc.record({
  legs: fc.constantFrom([LEG], [LEG, LEG]),
  isReseeded: fc.boolean(),
  levelTieRule: fc.constantFrom(...LEVEL_TIE_RULES),
});
const playedResult = fc.record({
  outcome: fc.constant('played'),
  homeScore: fc.nat(2),
  awayScore: fc.nat(2),
  homeShootoutScore: fc.constantFrom(3, 5),
  awayShootoutScore: fc.constant(4),
});
const resultWithWinner = fc.oneof(
  { weight: 6, arbitrary: playedResult },
  fc.constant({ outcome: 'home_walkover', homeScore: 3, awayScore: 0 }),
  fc.constant({ outcome: 'away_walkover', homeScore: 0, awayScore: 3 }),
);
const doubleForfeit = fc.constant({ outcome: 'double_forfeit', homeScore: 0, awayScore: 0 });

/** Confirms the next of `results` for each match that can be played, until none is left. */
function playBracket(entrantCount, { rounds, hasThirdPlace, results }) {
  const entrants = Array.from({ length: entrantCount }, (_, index) => ({
    teamId: `team-${index + 1}`,
    seed: index + 1,
    withdrawnAt: null,
  }));
  const thirdPlace = hasThirdPlace && entrantCount >= 4 ? LEG : null;
  const ties = planTies({ entrantCount, rounds, thirdPlace, firstRound: 1, halfLengthMinutes: 45 });
  let bracket = computeBracket(
    entrants,
    ties.map((tie) => ({ ...tie, matches: [] })),
  );
  for (let roundIndex = 0; roundIndex < rounds.length; roundIndex++) {
    for (const tie of bracket.filter((tie) => findTiePairing(tie) && !tie.decidedBy)) {
      tie.matches = tie.legs.map(({ leg, round }) => ({
        leg,
        round,
        status: 'confirmed',
        ...getLegSides(tie.slots, leg, tie.legCount),
        ...results.next().value,
      }));
    }
    bracket = computeBracket(entrants, bracket);
  }
  return { entrants, bracket, mainTies: bracket.filter((tie) => !tie.isThirdPlace) };
}

/** Checks `assertProperty` on finished brackets of every size from 2 to 64 teams. */
function checkBrackets(assertProperty, resultArbitrary = resultWithWinner) {
  for (let entrantCount = 2; entrantCount <= 64; entrantCount++) {
    const optionsArbitrary = fc.record({
      rounds: fc.tuple(...listRoundSizes(entrantCount).map(() => roundArbitrary)),
      hasThirdPlace: fc.boolean(),
      results: fc.infiniteStream(resultArbitrary),
    });
    fc.assert(
      fc.property(optionsArbitrary, (options) =>
        assertProperty(playBracket(entrantCount, options)),
      ),
      { numRuns: RUNS_PER_TEAM_COUNT },
    );
  }
}

const listSortedSeeds = (slots) =>
  slots.map(({ seed }) => seed).sort((first, second) => first - second);

test('eliminates every team but the champion exactly once', () => {
  checkBrackets(({ entrants, bracket, mainTies }) => {
    const losers = mainTies.map((tie) => tie.loser).filter(isEntrant);

    expect(listSortedSeeds([findChampion(bracket), ...losers])).toEqual(listSortedSeeds(entrants));
  });
});

test('gives the byes to the highest seeds', () => {
  checkBrackets(({ entrants, mainTies }) => {
    const byeCount = listRoundSizes(entrants.length)[0] - entrants.length;
    const byeTeams = mainTies.filter((tie) => tie.decidedBy === 'bye').map((tie) => tie.winner);

    expect(listSortedSeeds(byeTeams)).toEqual(listSortedSeeds(entrants.slice(0, byeCount)));
  });
});

test('gives no team two matches with one round number', () => {
  checkBrackets(({ bracket }) => {
    const keys = bracket
      .flatMap((tie) => tie.matches)
      .flatMap((match) => [match.homeTeamId, match.awayTeamId].map((id) => `${match.round} ${id}`));

    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('keeps the two highest seeds apart until the last round', () => {
  checkBrackets(({ bracket }) => {
    const meetings = bracket.filter((tie) => tie.slots.every(({ seed }) => seed <= 2));

    expect(meetings.filter((tie) => tie.teamCount > 2)).toEqual([]);
  });
});

test('pairs the highest remaining seed with the lowest in a reseeded round', () => {
  checkBrackets(({ entrants, mainTies }) => {
    for (const tie of mainTies.filter(
      (tie) => tie.isReseeded && tie.teamCount <= entrants.length,
    )) {
      const roundTies = mainTies.filter(({ teamCount }) => teamCount === tie.teamCount);
      const seeds = listSortedSeeds(roundTies.flatMap(({ slots }) => slots));
      const [firstIndex, secondIndex] = tie.slots.map(({ seed }) => seeds.indexOf(seed));

      expect(firstIndex + secondIndex).toBe(tie.teamCount - 1);
    }
  });
});

test('sends the losing semi-finalists to the third-place match', () => {
  checkBrackets(({ bracket }) => {
    const thirdPlaceTie = bracket.find((tie) => tie.isThirdPlace);
    const losers = bracket.filter((tie) => tie.teamCount === 4).map((tie) => tie.loser);

    if (thirdPlaceTie) expect(thirdPlaceTie.slots).toEqual(losers);
  });
});

test('has no champion while a match of the first round is reopened', () => {
  checkBrackets(({ entrants, bracket }) => {
    bracket.flatMap((tie) => tie.matches)[0].status = 'finished';

    expect(findChampion(computeBracket(entrants, bracket))).toBeNull();
  });
});

test('decides every tie when double forfeits remove teams', () => {
  checkBrackets(
    ({ bracket }) => {
      expect(bracket.filter((tie) => tie.decidedBy === null)).toEqual([]);
    },
    fc.oneof(resultWithWinner, doubleForfeit),
  );
});

export const MAX_LEG_COUNT = 4;

export interface Pairing {
  homeTeamId: string;
  awayTeamId: string;
}

export interface RoundPairing extends Pairing {
  round: number;
}

export function getTeamIds({ homeTeamId, awayTeamId }: Pairing): string[] {
  return [homeTeamId, awayTeamId];
}

export function swapSides({ homeTeamId, awayTeamId }: Pairing): Pairing {
  return { homeTeamId: awayTeamId, awayTeamId: homeTeamId };
}

/**
 * One leg by the circle method. An odd number of teams sit on a circle, and in each round those at
 * equal distances from one team meet. That team meets the one off the circle, or has the bye.
 * Sides alternate with the distance, so a team repeats a side at most once.
 */
function generateFirstLeg(teamIds: readonly string[]): Pairing[][] {
  const circleSize = teamIds.length % 2 === 0 ? teamIds.length - 1 : teamIds.length;
  return Array.from({ length: circleSize }, (_, roundIndex) => {
    const pairings: Pairing[] = [];
    const addPairing = (firstIndex: number, secondIndex: number, isFirstHome: boolean): void => {
      const homeTeamId = teamIds[isFirstHome ? firstIndex : secondIndex];
      const awayTeamId = teamIds[isFirstHome ? secondIndex : firstIndex];
      if (homeTeamId === undefined || awayTeamId === undefined) return;
      pairings.push({ homeTeamId, awayTeamId });
    };
    addPairing(roundIndex, circleSize, roundIndex % 2 === 0);
    for (let distance = 1; distance < circleSize / 2; distance++) {
      addPairing(
        (roundIndex + distance) % circleSize,
        (roundIndex - distance + circleSize) % circleSize,
        distance % 2 === 0,
      );
    }
    return pairings;
  });
}

/** Mirroring alone would give a team three home matches in a row where two legs join. */
function generateNextLeg(previousLeg: Pairing[][]): Pairing[][] {
  const rounds = previousLeg.map((pairings) => pairings.map(swapSides));
  return [...rounds.slice(1), ...rounds.slice(0, 1)];
}

/**
 * Every team meets every other once per leg, at alternating grounds, and never plays three matches
 * in a row at home or away. With an odd number of teams, each has one bye per leg.
 */
export function generateRoundRobin(
  teamIds: readonly string[],
  { legCount }: { legCount: number },
): RoundPairing[] {
  if (!Number.isInteger(legCount) || legCount < 1 || legCount > MAX_LEG_COUNT) {
    throw new RangeError(
      `legCount must be an integer from 1 to ${MAX_LEG_COUNT}, received ${legCount}`,
    );
  }
  if (new Set(teamIds).size !== teamIds.length) {
    throw new RangeError('teamIds must not contain duplicates');
  }
  const rounds: Pairing[][] = [];
  let leg = generateFirstLeg(teamIds);
  for (let legIndex = 0; legIndex < legCount; legIndex++) {
    rounds.push(...leg);
    leg = generateNextLeg(leg);
  }
  return rounds.flatMap((pairings, roundIndex) =>
    pairings.map((pairing) => ({ round: roundIndex + 1, ...pairing })),
  );
}

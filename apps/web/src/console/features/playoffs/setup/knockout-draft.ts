import {
  dateSchema,
  knockoutPlanSchema,
  timeSchema,
  type KnockoutPlan,
  type LeagueRound,
  type Playoffs,
  type TeamSummary,
  type Venue,
} from '@league/api';
import {
  addDays,
  convertInstantToLocalTime,
  convertLocalTimeToInstant,
  DAYS_PER_WEEK,
  LIMITS,
  listRoundSizes,
  MIN_THIRD_PLACE_TEAM_COUNT,
  type LevelTieRule,
  type LocalTime,
} from '@league/domain';

const DEFAULT_QUALIFIER_COUNT = 4;
const DEFAULT_KICKOFF_TIME = '10:00';

export interface LegFields extends LocalTime {
  venue: string;
}

export interface RoundRules {
  legCount: number;
  isReseeded: boolean;
  levelTieRule: LevelTieRule;
}

const DEFAULT_ROUND_RULES: RoundRules = {
  legCount: 1,
  isReseeded: false,
  levelTieRule: 'shootout',
};

/** Holds only what the organizer changed in rounds and legs, so the rest follows from it. */
export interface KnockoutDraft {
  isSeededFromTables: boolean;
  teamCount: number;
  /** Every active team, in the organizer's seed order. */
  teams: TeamSummary[];
  hasThirdPlace: boolean;
  resetsYellowsForKnockout: boolean;
  minKnockoutAppearances: number;
  firstLeg: LegFields;
  /** By round size. */
  roundChanges: Record<number, Partial<RoundRules>>;
  /** By `DraftLeg.key`. */
  legChanges: Record<string, Partial<LegFields>>;
}

export interface DraftLeg extends LegFields {
  key: string;
}

export interface DraftRound extends RoundRules {
  teamCount: number;
  canReseed: boolean;
  legs: DraftLeg[];
}

export interface DraftFieldsProps {
  draft: KnockoutDraft;
  onChange(changes: Partial<KnockoutDraft>): void;
}

/** The first future date on the weekday and at the time of the league's last round. */
function suggestFirstKickoff(lastRound: LeagueRound | undefined, timeZone: string): LocalTime {
  const today = convertInstantToLocalTime(Date.now(), timeZone).date;
  const previous = lastRound
    ? convertInstantToLocalTime(lastRound.firstKickoffAt, timeZone)
    : { date: today, time: DEFAULT_KICKOFF_TIME };
  let date = addDays(previous.date, DAYS_PER_WEEK);
  while (date <= today) date = addDays(date, DAYS_PER_WEEK);
  return { date, time: previous.time };
}

function findBusiestVenueName(venues: Venue[]): string {
  return venues.toSorted((first, second) => second.matchCount - first.matchCount)[0]?.name ?? '';
}

export function createKnockoutDraft(
  { qualifierCount, resetsYellowsForKnockout, minKnockoutAppearances }: Playoffs,
  teams: TeamSummary[],
  lastRound: LeagueRound | undefined,
  venues: Venue[],
  timeZone: string,
): KnockoutDraft {
  const defaultTeamCount = lastRound ? DEFAULT_QUALIFIER_COUNT : LIMITS.knockoutTeams;
  return {
    isSeededFromTables: lastRound !== undefined,
    teamCount: Math.min(qualifierCount >= 2 ? qualifierCount : defaultTeamCount, teams.length),
    teams,
    hasThirdPlace: false,
    resetsYellowsForKnockout,
    minKnockoutAppearances,
    firstLeg: { ...suggestFirstKickoff(lastRound, timeZone), venue: findBusiestVenueName(venues) },
    roundChanges: {},
    legChanges: {},
  };
}

/** A date that is still being typed gives an empty one. */
function shiftLeg({ date, time, venue }: LegFields, dayCount: number): LegFields {
  return { date: dateSchema.safeParse(date).success ? addDays(date, dayCount) : '', time, venue };
}

/** Unless changed, each leg is a week after the previous one, at the same time and venue. */
export function listDraftRounds(draft: KnockoutDraft): DraftRound[] {
  const rounds: DraftRound[] = [];
  let defaults = draft.firstLeg;
  for (const teamCount of listRoundSizes(draft.teamCount)) {
    const rules = { ...DEFAULT_ROUND_RULES, ...draft.roundChanges[teamCount] };
    const canReseed = rounds.length > 0 && teamCount > 2;
    const legs: DraftLeg[] = [];
    for (let legIndex = 0; legIndex < rules.legCount; legIndex++) {
      const key = `${teamCount}-${legIndex}`;
      const leg = { ...defaults, ...draft.legChanges[key], key };
      legs.push(leg);
      defaults = shiftLeg(leg, DAYS_PER_WEEK);
    }
    rounds.push({
      ...rules,
      isReseeded: canReseed && rules.isReseeded,
      teamCount,
      canReseed,
      legs,
    });
  }
  return rounds;
}

/** Unless changed, it is on the day before the final. */
export function findThirdPlaceLeg(draft: KnockoutDraft): DraftLeg | null {
  const finalLeg = listDraftRounds(draft).at(-1)?.legs[0];
  if (!finalLeg || !draft.hasThirdPlace || draft.teamCount < MIN_THIRD_PLACE_TEAM_COUNT)
    return null;
  const key = 'third-place';
  return { ...shiftLeg(finalLeg, -1), ...draft.legChanges[key], key };
}

function buildLegPlan({ date, time, venue }: LegFields, timeZone: string): object | undefined {
  if (!dateSchema.safeParse(date).success || !timeSchema.safeParse(time).success) return undefined;
  const kickoffAt = convertLocalTimeToInstant({ date, time, timeZone });
  return { kickoffAt, venue: venue.trim() || null };
}

/** Null while a kickoff is missing or out of order. */
export function buildKnockoutPlan(draft: KnockoutDraft, timeZone: string): KnockoutPlan | null {
  const teamIds = draft.teams.slice(0, draft.teamCount).map((team) => team.id);
  const thirdPlaceLeg = findThirdPlaceLeg(draft);
  const { data: plan = null } = knockoutPlanSchema.safeParse({
    ...draft,
    teamIds: draft.isSeededFromTables ? null : teamIds,
    rounds: listDraftRounds(draft).map((round) => ({
      ...round,
      legs: round.legs.map((leg) => buildLegPlan(leg, timeZone)),
    })),
    thirdPlace: thirdPlaceLeg && buildLegPlan(thirdPlaceLeg, timeZone),
  });
  return plan;
}

import type { LeagueRules } from './league-rules';

export const PRESET_NAMES = ['eleven', 'seven', 'five'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const PRESET_FIELDS = [
  'halfLengthMinutes',
  'yellowsForSuspension',
  'walkoverWinnerScore',
  'walkoverLoserScore',
] as const;
export type PresetRules = Pick<LeagueRules, (typeof PRESET_FIELDS)[number]>;

/** The rules that depend on the number of players a side. */
export const LEAGUE_PRESETS: Record<PresetName, PresetRules> = {
  eleven: {
    halfLengthMinutes: 45,
    yellowsForSuspension: 5,
    walkoverWinnerScore: 3,
    walkoverLoserScore: 0,
  },
  seven: {
    halfLengthMinutes: 25,
    yellowsForSuspension: 4,
    walkoverWinnerScore: 3,
    walkoverLoserScore: 0,
  },
  five: {
    halfLengthMinutes: 20,
    yellowsForSuspension: 3,
    walkoverWinnerScore: 5,
    walkoverLoserScore: 0,
  },
};

export function findPresetName(rules: PresetRules): PresetName | undefined {
  return PRESET_NAMES.find((name) =>
    PRESET_FIELDS.every((field) => LEAGUE_PRESETS[name][field] === rules[field]),
  );
}

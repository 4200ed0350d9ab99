import { LIMITS } from '@league/domain';

/** The bracket sizes that `activeTeamCount` teams allow, as the options of a select. */
export function listTeamCountOptions(activeTeamCount: number): string[] {
  const length = Math.min(activeTeamCount, LIMITS.knockoutTeams) - 1;
  return Array.from({ length }, (_, index) => String(index + 2));
}

export function shuffleTeams<Team>(teams: readonly Team[]): Team[] {
  return teams
    .map((team) => ({ team, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ team }) => team);
}

import type { LeagueProgress } from '@league/api';
import * as z from 'zod';

export const SETUP_STEPS = ['teams', 'referees', 'schedule', 'captains'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const setupSearchSchema = z.object({ step: z.enum(SETUP_STEPS).catch('teams') });

export function listPendingSteps(progress: LeagueProgress): SetupStep[] {
  const isComplete = {
    teams: progress.teamCount >= 2,
    referees: progress.refereeCount > 0,
    schedule: progress.matchCount > 0,
    captains: progress.hasInvites,
  };
  return SETUP_STEPS.filter((step) => !isComplete[step]);
}

export function canAssignReferees(progress: LeagueProgress): boolean {
  return progress.refereeCount > 0 && progress.unassignedMatchCount > 0;
}

/** Undefined once a result is confirmed, because a league may run without referees or captains. */
export function findResumeStep(progress: LeagueProgress): SetupStep | undefined {
  return progress.confirmedMatchCount > 0 ? undefined : listPendingSteps(progress)[0];
}

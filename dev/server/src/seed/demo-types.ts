import type { ApiClient } from '@league/api';
import type { DevelopmentApi } from '../demo-sign-in';
import type { DemoRole } from './demo-accounts';

export interface DemoUser {
  id: string;
  email: string;
  api: ApiClient;
}

export interface DemoTeam {
  id: string;
  name: string;
  /** By shirt number. */
  playerIds: Record<number, string>;
}

export interface DemoMatch {
  id: string;
  round: number;
  kickoffAt: string;
  home: DemoTeam;
  away: DemoTeam;
  referee: DemoUser;
}

export interface DemoLeague {
  id: string;
  /** In the order of the league's definition. */
  teams: DemoTeam[];
  matches: DemoMatch[];
  /** The first two teams' match in the current round. */
  featuredMatch: DemoMatch;
}

/** What the base seed made. Later steps add to it through the users' clients. */
export interface Demo {
  server: DevelopmentApi;
  users: Record<DemoRole, DemoUser>;
  elevenASide: DemoLeague;
  sevenASide: DemoLeague;
  privateLeague: DemoLeague;
  cup: { id: string };
}

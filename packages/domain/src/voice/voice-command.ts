import type { Language } from '../language';
import type { PlayerEventType, TeamSide } from '../match/match-event';

export interface VoiceContext {
  language: Language;
  homeTeamName: string;
  awayTeamName: string;
}

export interface VoiceCommand {
  type: PlayerEventType;
  /** For a `sub`, the player who leaves. */
  shirtNumber: number;
  /** Present for a `sub` only. */
  shirtNumberIn?: number;
  /** The player's side, also for an `own_goal`. Absent when no team was said. */
  teamSide?: TeamSide;
}

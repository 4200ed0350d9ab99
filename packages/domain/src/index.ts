export * from './audit-action';
export * from './collections';
export * from './contact-list';
export * from './finances/ledger';
export * from './finances/match-charges';
export * from './finances/money';
export * from './finances/monthly-cash-flow';
export * from './finances/parse-amount';
export * from './invite';
export * from './match/parse-match-minute';
export * from './shirt-numbers';
export {
  IMPORT_ACTIONS,
  IMPORT_REJECTIONS,
  listNewNames,
  type ImportAction,
  type ImportRejection,
} from './imports/import-plan';
export * from './imports/match-import';
export * from './imports/plan-match-import';
export * from './imports/plan-roster-import';
export * from './kit';
export * from './language';
export * from './league-presets';
export * from './league-rules';
export * from './limits';
export * from './local-time';
export * from './match/apply-match-item';
export * from './match/conflict-versions';
export * from './match/match-clock';
export * from './match/match-event';
export * from './match/match-machine';
export * from './match/match-result';
export * from './match/match-state';
export * from './match/organizer-actions';
export * from './match/player-cards';
export * from './match/report-flags';
export * from './match/resolve-conflict';
export * from './match/round-progress';
export * from './match/shootout';
export * from './match/timeline';
export * from './match/timeline-entries';
export * from './name-list';
export * from './notifications';
export * from './roster-deadline';
export * from './rounds';
export * from './sanctions/card-totals';
export * from './sanctions/compute-sanctions';
export * from './sanctions/discipline-record';
export * from './sanctions/membership-period';
export * from './sanctions/sanction';
export * from './sanctions/suspension';
export * from './scheduling/clashes';
export * from './scheduling/match-interval';
export * from './scheduling/referee-assignment';
export * from './scheduling/round-robin';
export * from './scheduling/round-shift';
export * from './scheduling/season-pairings';
export * from './scheduling/weekly-slots';
export * from './standings/standings';
export type { TeamMatchResult } from './standings/team-totals';
export { DECIDING_CRITERIA } from './standings/tie-breakers';
export * from './text';
export * from './voice/contextual-strings';
export * from './voice/parse-voice-command';
export * from './voice/voice-command';

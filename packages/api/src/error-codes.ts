/** Every `code` that the server answers with, and its HTTP status. Clients translate the code. */
export const ERROR_STATUSES = {
  // Any route
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in
  code_incorrect: 401,
  code_expired: 401,
  code_locked: 429,
  too_many_codes: 429,

  // Leagues and teams
  last_organizer: 409,
  team_already_replaced: 409,
  team_has_matches: 409,
  team_name_taken: 409,
  team_not_in_league: 400,
  team_withdrawn: 409,
  too_many_teams: 409,

  // Players
  player_not_claimable: 409,
  player_not_claimed: 409,
  player_not_in_team: 409,
  roster_closed: 403,
  sanction_ended: 409,
  shirt_number_taken: 409,

  // Invites
  already_in_league: 409,
  invite_expired: 410,
  invite_revoked: 410,
  invite_unknown: 404,
  invite_used_up: 409,
  too_many_follows: 409,
  too_many_unknown_invites: 429,

  // Community
  follow_required: 403,
  posting_barred: 403,
  text_not_allowed: 400,

  // Images
  image_invalid: 400,
  image_too_large: 413,
  media_unavailable: 503,

  // Matches
  invalid_match_status: 409,
  kickoff_in_future: 409,
  match_changed: 409,
  match_has_conflict: 409,
  referee_not_in_league: 400,
  reminded_recently: 429,

  // Scheduling
  match_not_in_league: 400,
  not_enough_slots: 409,
  nothing_to_schedule: 409,
  venue_name_taken: 409,

  // Playoffs and seasons
  knockout_exists: 409,
  knockout_started: 409,
  next_match_started: 409,
  next_season_exists: 409,
  round_in_knockout: 409,
  shootout_required: 409,
  team_in_knockout: 409,
  tie_lacks_teams: 409,
  tie_needs_winner: 409,

  // Finances
  currency_in_use: 409,
  entry_already_reversed: 409,
  team_has_ledger_entries: 409,

  // Imports
  import_row_rejected: 409,

  // Sync items
  id_reused: 409,
  player_not_in_league: 400,
  team_not_in_match: 400,
  too_many_events: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];

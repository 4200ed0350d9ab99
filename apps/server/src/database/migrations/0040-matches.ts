// Foreign keys to teams and players are deferred so that deleting a league can cascade in any order.
export const matches = /* sql */ `
  create type match_status as enum (
    'scheduled', 'live', 'halftime', 'finished', 'reported', 'confirmed', 'postponed', 'cancelled'
  );
  create type match_outcome as enum (
    'played', 'home_walkover', 'away_walkover', 'double_forfeit', 'abandoned'
  );
  create type match_event_type as enum (
    'kickoff', 'halftime', 'second_half', 'fulltime',
    'goal', 'own_goal', 'yellow', 'red', 'sub', 'score_override'
  );
  create type match_event_source as enum ('tap', 'voice', 'organizer');
  create type sync_item_kind as enum ('event', 'tombstone', 'report');

  create table matches (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    stage_id uuid not null,
    group_id uuid references groups on delete set null,
    knockout_tie_id uuid references knockout_ties on delete cascade,
    leg integer not null default 1,
    round integer not null check (round > 0),
    home_team_id uuid not null,
    away_team_id uuid not null check (away_team_id <> home_team_id),
    kickoff_at timestamptz(3) not null,
    venue_id uuid references venues on delete set null,
    referee_id uuid references users on delete set null,
    status match_status not null default 'scheduled',
    outcome match_outcome not null default 'played',
    home_score integer not null default 0 check (home_score >= 0),
    away_score integer not null default 0 check (away_score >= 0),
    home_shootout_score integer,
    away_shootout_score integer,
    has_score_override boolean not null default false,
    is_awarded_by_withdrawal boolean not null default false,
    period integer not null default 1,
    period_started_at timestamptz,
    last_referee_contact_at timestamptz,
    has_conflict boolean not null default false,
    reopen_reason text,
    event_count integer not null default 0,
    version integer not null default 0,
    organizer_version integer not null default 0,
    foreign key (stage_id, league_id) references stages (id, league_id) on delete cascade,
    foreign key (home_team_id, league_id) references teams (id, league_id) deferrable initially deferred,
    foreign key (away_team_id, league_id) references teams (id, league_id) deferrable initially deferred,
    constraint matches_shootout_check check (
      (home_shootout_score is null) = (away_shootout_score is null)
      and home_shootout_score <> away_shootout_score
    )
  );
  comment on column matches.event_count is 'Event ids received, deleted and pending ones included.';
  comment on column matches.organizer_version is
    'The version at which an organizer last changed the status, teams or player events.';
  create index on matches (league_id, kickoff_at, id);
  create index on matches (stage_id);
  create index on matches (group_id) where group_id is not null;
  create unique index on matches (knockout_tie_id, leg) where knockout_tie_id is not null;
  create index on matches (home_team_id, kickoff_at);
  create index on matches (away_team_id, kickoff_at);
  create index on matches (venue_id);
  create index on matches (referee_id, kickoff_at);

  create table former_referees (
    match_id uuid not null references matches on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (match_id, user_id)
  );
  create index on former_referees (user_id);

  -- A trigger, so that no way of replacing a referee can lose their offline events to a 403.
  create function insert_former_referee() returns trigger language plpgsql as $$
  begin
    insert into former_referees (match_id, user_id)
    select old.id, users.id from users where users.id = old.referee_id
    on conflict do nothing;
    return null;
  end $$;
  create trigger insert_former_referee after update of referee_id on matches for each row
    when (old.referee_id is distinct from new.referee_id) execute function insert_former_referee();

  create table match_events (
    id uuid primary key,
    match_id uuid not null references matches on delete cascade,
    sequence integer not null,
    type match_event_type not null,
    period integer not null check (period in (1, 2)),
    minute integer not null check (minute between 0 and 130),
    added_minute integer not null check (added_minute >= 0),
    team_id uuid,
    shirt_number integer check (shirt_number between 1 and 99),
    shirt_number_in integer check (shirt_number_in between 1 and 99),
    player_id uuid references players deferrable initially deferred,
    incoming_player_id uuid references players deferrable initially deferred,
    home_score integer,
    away_score integer,
    reason text,
    source match_event_source not null,
    is_retroactive boolean not null,
    is_deleted boolean not null,
    recorded_by_user_id uuid references users on delete set null,
    device_id text not null,
    created_at timestamptz not null,
    occurred_at timestamptz not null,
    unique (match_id, sequence),
    check ((type = 'score_override') = (home_score is not null and away_score is not null)),
    check ((type in ('goal', 'own_goal', 'yellow', 'red', 'sub')) = (team_id is not null))
  );
  create index on match_events (player_id) where player_id is not null;
  create index on match_events (incoming_player_id) where incoming_player_id is not null;
  create index on match_events (recorded_by_user_id);

  create table match_reports (
    id uuid primary key,
    match_id uuid not null references matches on delete cascade,
    match_version integer not null,
    content jsonb not null,
    submitted_at timestamptz not null
  );
  comment on table match_reports is 'One row per submission; the highest match_version counts.';
  create index on match_reports (match_id, match_version);

  create table match_appearances (
    match_id uuid not null references matches on delete cascade,
    player_id uuid not null references players on delete cascade,
    primary key (match_id, player_id)
  );
  create index on match_appearances (player_id);

  create table match_devices (
    match_id uuid not null references matches on delete cascade,
    user_id uuid not null references users on delete cascade,
    device_id text not null,
    accepted_version integer not null,
    primary key (match_id, user_id, device_id)
  );
  comment on column match_devices.accepted_version is
    'The match version that holds the latest accepted item of this device.';
  create index on match_devices (user_id);

  create table pending_sync_items (
    id integer generated always as identity primary key,
    match_id uuid not null references matches on delete cascade,
    item_id uuid not null,
    kind sync_item_kind not null,
    event jsonb,
    report jsonb,
    user_id uuid references users on delete set null,
    device_id text not null,
    received_at timestamptz not null,
    resolved_at timestamptz,
    unique (item_id, kind),
    check ((kind = 'report') = (report is not null) and (kind = 'report') = (event is null))
  );
  create index on pending_sync_items (match_id);
  create index on pending_sync_items (user_id);
`;

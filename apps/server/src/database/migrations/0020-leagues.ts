export const leagues = /* sql */ `
  create type league_role as enum ('organizer', 'referee');
  create type stage_type as enum ('round_robin', 'knockout');
  create type kit_pattern as enum ('plain', 'stripes', 'hoops', 'halves', 'band', 'sash', 'chevron');

  create table leagues (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    city text not null,
    season text not null,
    time_zone text not null,
    currency text not null,
    is_public boolean not null,
    points_win integer not null,
    points_draw integer not null,
    points_loss integer not null,
    points_shootout_win integer not null,
    tie_breakers text[] not null,
    half_length_minutes integer not null check (half_length_minutes > 0),
    yellows_for_suspension integer not null check (yellows_for_suspension > 0),
    walkover_winner_score integer not null,
    walkover_loser_score integer not null check (walkover_loser_score >= 0),
    roster_deadline_at timestamptz,
    version integer not null default 0,
    created_at timestamptz not null default now(),
    constraint leagues_walkover_score_check check (walkover_winner_score > walkover_loser_score)
  );

  create table league_roles (
    league_id uuid not null references leagues on delete cascade,
    user_id uuid not null references users on delete cascade,
    role league_role not null,
    display_name text,
    primary key (league_id, user_id, role)
  );
  create index on league_roles (user_id);

  create table stages (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    type stage_type not null,
    unique (league_id, type),
    unique (id, league_id)
  );

  create table groups (
    id uuid primary key default gen_random_uuid(),
    stage_id uuid not null references stages on delete cascade,
    name text not null,
    unique (stage_id, name)
  );

  create table venues (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    name text not null,
    normalized_name text not null,
    address text,
    constraint venues_name_key unique (league_id, normalized_name)
  );

  create table teams (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    group_id uuid references groups on delete set null,
    name text not null,
    normalized_name text not null,
    primary_color text not null,
    secondary_color text not null,
    pattern kit_pattern not null,
    crest_url text,
    is_withdrawn boolean not null default false,
    replacement_team_id uuid references teams on delete set null,
    constraint teams_name_key unique (league_id, normalized_name),
    unique (id, league_id)
  );
  create index on teams (group_id) where group_id is not null;
  create index on teams (replacement_team_id) where replacement_team_id is not null;

  create table players (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    user_id uuid references users on delete set null,
    display_name text,
    photo_url text,
    constraint players_user_key unique (league_id, user_id),
    unique (id, league_id)
  );
  create index on players (user_id) where user_id is not null;

  create table memberships (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null,
    player_id uuid not null,
    team_id uuid not null,
    shirt_number integer not null check (shirt_number between 1 and 99),
    is_captain boolean not null default false,
    started_at timestamptz not null,
    ended_at timestamptz check (ended_at >= started_at),
    foreign key (player_id, league_id) references players (id, league_id) on delete cascade,
    foreign key (team_id, league_id) references teams (id, league_id) on delete cascade
  );
  create unique index memberships_shirt_number_key on memberships (team_id, shirt_number)
    where ended_at is null;
  create unique index memberships_player_key on memberships (player_id) where ended_at is null;
  create index on memberships (team_id);
  create index on memberships (player_id);

  create table follows (
    user_id uuid not null references users on delete cascade,
    league_id uuid not null references leagues on delete cascade,
    team_id uuid,
    target_id uuid not null generated always as (coalesce(team_id, league_id)) stored,
    primary key (user_id, target_id),
    foreign key (team_id, league_id) references teams (id, league_id) on delete cascade
  );
  comment on column follows.team_id is 'Null when the league itself is followed.';
  create index on follows (league_id, team_id);

  create table audit_entries (
    id integer generated always as identity primary key,
    league_id uuid not null references leagues on delete cascade,
    user_id uuid references users on delete set null,
    action text not null,
    match_id uuid,
    team_id uuid,
    player_id uuid,
    reason text,
    details jsonb not null default '{}',
    created_at timestamptz not null default now()
  );
  create index on audit_entries (league_id, id);
  create index on audit_entries (user_id);
`;

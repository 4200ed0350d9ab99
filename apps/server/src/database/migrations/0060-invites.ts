export const invites = /* sql */ `
  create table invites (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null,
    team_id uuid not null,
    code text not null unique check (code ~ '^[A-Z0-9]{8}$'),
    is_for_captain boolean not null,
    max_uses integer not null check (max_uses between 1 and 30),
    use_count integer not null default 0,
    is_revoked boolean not null default false,
    created_by_user_id uuid references users on delete set null,
    created_at timestamptz(3) not null,
    expires_at timestamptz not null,
    foreign key (team_id, league_id) references teams (id, league_id) on delete cascade,
    check (use_count between 0 and max_uses),
    check (max_uses = 1 or not is_for_captain)
  );
  create index on invites (team_id, created_at, id);
  create index on invites (created_by_user_id);

  create table invite_uses (
    id integer generated always as identity primary key,
    invite_id uuid not null references invites on delete cascade,
    user_id uuid not null references users on delete cascade,
    player_id uuid not null references players on delete cascade,
    is_claim boolean not null,
    used_at timestamptz not null
  );
  create index on invite_uses (invite_id);
  create index on invite_uses (user_id);
  create index on invite_uses (player_id);

  create table player_claims (
    player_id uuid primary key references players on delete cascade,
    user_id uuid not null references users on delete cascade,
    display_name text,
    photo_url text,
    was_captain boolean not null
  );
  comment on table player_claims is 'The player as listed before the claim, for undoing it.';
  create index on player_claims (user_id);

  create table unknown_invite_attempts (
    caller_key text not null,
    created_at timestamptz not null
  );
  comment on column unknown_invite_attempts.caller_key is
    'The user id, or the IP address of an anonymous caller.';
  create index on unknown_invite_attempts (caller_key, created_at);
`;

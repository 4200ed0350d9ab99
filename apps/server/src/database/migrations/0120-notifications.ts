export const notifications = /* sql */ `
  create type push_platform as enum ('ios', 'android');

  create table notification_causes (
    id bigint generated always as identity primary key,
    type text not null,
    cause_key text not null,
    league_id uuid not null references leagues on delete cascade,
    match_id uuid references matches on delete cascade,
    team_id uuid references teams on delete cascade,
    player_id uuid references players on delete cascade,
    details jsonb not null,
    audience jsonb,
    push_expires_at timestamptz not null,
    created_at timestamptz not null default now(),
    unique (type, cause_key)
  );
  comment on table notification_causes is
    'Holds ids and numbers only. Text is rendered on reading, so no name outlives its account.';
  comment on column notification_causes.audience is 'Null once its notifications are written.';
  create index on notification_causes (league_id) where audience is not null;
  create index on notification_causes (league_id);
  create index on notification_causes (match_id) where match_id is not null;
  create index on notification_causes (team_id) where team_id is not null;
  create index on notification_causes (player_id) where player_id is not null;
  create index on notification_causes (created_at);

  create table notifications (
    user_id uuid not null references users on delete cascade,
    cause_id bigint not null references notification_causes on delete cascade,
    is_read boolean not null default false,
    primary key (user_id, cause_id)
  );
  create index on notifications (cause_id);
  create index on notifications (user_id) where not is_read;

  create table muted_notification_categories (
    user_id uuid not null references users on delete cascade,
    category text not null,
    primary key (user_id, category)
  );

  create table device_tokens (
    token text primary key,
    platform push_platform not null,
    session_id uuid not null unique references sessions on delete cascade,
    language language,
    registered_at timestamptz not null
  );
  comment on column device_tokens.language is 'Null for the language of the account.';

  create index on matches (kickoff_at) where status = 'scheduled';
`;

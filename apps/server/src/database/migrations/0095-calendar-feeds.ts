export const calendarFeeds = /* sql */ `
  create table calendar_feeds (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    team_id uuid references teams on delete cascade,
    secret text not null unique,
    unique (user_id, team_id)
  );
  comment on column calendar_feeds.team_id is 'Null for the matches that the user referees.';
  create unique index on calendar_feeds (user_id) where team_id is null;
  create index on calendar_feeds (team_id);
`;

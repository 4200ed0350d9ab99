export const leagueParticipants = /* sql */ `
  create table league_participants (
    league_id uuid not null references leagues on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (league_id, user_id)
  );
  comment on table league_participants is
    'The users who have acted in a league themselves. It may show the name of their account.';
  create index on league_participants (user_id);

  insert into league_participants (league_id, user_id)
  select league_id, user_id from audit_entries where user_id is not null
  union select league_id, user_id from players where user_id is not null
  union select league_id, author_id from posts
  union select league_id, user_id from match_devices join matches on matches.id = match_id;
`;

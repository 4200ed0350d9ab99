export const results = /* sql */ `
  create table referee_reminders (
    match_id uuid primary key references matches on delete cascade,
    reminded_at timestamptz not null
  );
  comment on table referee_reminders is 'When an organizer last asked for the report of a match.';
`;

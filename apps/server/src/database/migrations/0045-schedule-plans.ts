export const schedulePlans = /* sql */ `
  create table schedule_plans (
    league_id uuid primary key references leagues on delete cascade,
    leg_count integer not null check (leg_count between 1 and 4),
    start_date text not null,
    blackout_dates text[] not null
  );
  comment on table schedule_plans is
    'The plan that was last published. Dates are YYYY-MM-DD in the time zone of the league.';

  create table weekly_slots (
    league_id uuid not null references schedule_plans on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    weekday integer not null check (weekday between 1 and 7),
    time text not null check (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    primary key (venue_id, weekday, time)
  );
  create index on weekly_slots (league_id);
`;

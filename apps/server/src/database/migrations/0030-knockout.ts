// No table stores the teams of a tie: computeBracket derives them from the seeds and the matches.
export const knockout = /* sql */ `
  create type level_tie_rule as enum ('shootout', 'higher_seed');

  alter table leagues
    add column qualifier_count integer not null default 0 check (qualifier_count >= 0),
    add column previous_season_id uuid unique references leagues on delete set null;

  alter table stages add column first_round integer check (first_round > 0);
  comment on column stages.first_round is 'The lowest round number of a knockout stage.';

  create table knockout_seeds (
    stage_id uuid not null references stages on delete cascade,
    seed integer not null check (seed > 0),
    team_id uuid not null unique references teams deferrable initially deferred,
    withdrawn_at timestamptz,
    primary key (stage_id, seed)
  );

  create table knockout_ties (
    id uuid primary key default gen_random_uuid(),
    stage_id uuid not null references stages on delete cascade,
    team_count integer not null check (team_count >= 2),
    position integer not null default 0 check (position >= 0 and position < team_count / 2),
    is_third_place boolean not null default false,
    leg_count integer not null check (leg_count in (1, 2)),
    is_reseeded boolean not null default false,
    level_tie_rule level_tie_rule not null default 'shootout',
    unique (stage_id, team_count, position, is_third_place)
  );

  create table knockout_legs (
    tie_id uuid not null references knockout_ties on delete cascade,
    leg integer not null check (leg in (1, 2)),
    round integer not null check (round > 0),
    kickoff_at timestamptz(3) not null,
    venue_id uuid references venues on delete set null,
    primary key (tie_id, leg)
  );
  comment on table knockout_legs is 'The schedule that a match gets once both its teams are known.';
  create index on knockout_legs (venue_id);
`;

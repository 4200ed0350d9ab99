export const knockout = /* sql */ `
  create table knockout_ties (
    id uuid primary key default gen_random_uuid(),
    stage_id uuid not null references stages on delete cascade,
    team_count integer not null check (team_count >= 2),
    is_third_place boolean not null default false,
    leg_count integer not null check (leg_count in (1, 2))
  );
  create index on knockout_ties (stage_id);
`;

export const standings = /* sql */ `
  alter table leagues
    add column resets_yellows_for_knockout boolean not null default false,
    add column min_knockout_appearances integer not null default 0
      check (min_knockout_appearances >= 0);

  create type team_result as enum ('win', 'draw', 'loss');

  create view team_match_results as
  select
    matches.league_id,
    matches.stage_id,
    matches.id as match_id,
    matches.kickoff_at,
    side.team_id,
    side.opponent_id,
    side.goals_for,
    side.goals_against,
    case
      when matches.outcome = 'double_forfeit' then 'loss'
      when side.goals_for > side.goals_against then 'win'
      when side.goals_for < side.goals_against then 'loss'
      else 'draw'
    end::team_result as result,
    case
      when matches.outcome = 'double_forfeit' then 0
      when side.goals_for > side.goals_against then leagues.points_win
      when side.goals_for < side.goals_against then leagues.points_loss
      when side.has_won_shootout then leagues.points_draw + leagues.points_shootout_win
      else leagues.points_draw
    end as points,
    matches.outcome not in ('played', 'abandoned') and exists (
      select from matches as earlier
      where earlier.league_id = matches.league_id
        and earlier.kickoff_at < matches.kickoff_at
        and earlier.status = 'scheduled'
        and side.team_id in (earlier.home_team_id, earlier.away_team_id)
    ) as is_awarded_in_advance
  from matches
  join leagues on leagues.id = matches.league_id
  cross join lateral (values
    (home_team_id, away_team_id, home_score, away_score, home_shootout_score > away_shootout_score),
    (away_team_id, home_team_id, away_score, home_score, away_shootout_score > home_shootout_score)
  ) as side (team_id, opponent_id, goals_for, goals_against, has_won_shootout)
  where matches.status = 'confirmed';
  comment on view team_match_results is 'One row per team per confirmed match.';

  create table point_adjustments (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null,
    team_id uuid not null,
    points integer not null check (points <> 0),
    reason text not null,
    created_at timestamptz not null,
    foreign key (team_id, league_id) references teams (id, league_id) on delete cascade
  );
  create index on point_adjustments (league_id, team_id);

  create type sanction_adjustment_type as enum ('add', 'extend', 'lift');

  create table sanction_adjustments (
    id integer generated always as identity primary key,
    league_id uuid not null,
    player_id uuid not null,
    sanction_key text not null,
    type sanction_adjustment_type not null,
    match_id uuid references matches on delete set null,
    match_count integer not null check (match_count >= 0),
    effective_at timestamptz,
    reason text not null,
    created_at timestamptz not null,
    foreign key (player_id, league_id) references players (id, league_id) on delete cascade,
    check ((type = 'lift') = (match_count = 0)),
    check (type = 'add' or (match_id is null and effective_at is not null))
  );
  comment on column sanction_adjustments.sanction_key is
    'Sanctions are derived and have no rows; this is the key that computeSanctions gives one.';
  comment on column sanction_adjustments.effective_at is
    'Null for a manual sanction that is served from the first match of the season.';
  create index on sanction_adjustments (player_id);
  create index on sanction_adjustments (match_id) where match_id is not null;
  create unique index on sanction_adjustments (player_id, sanction_key, type) where type <> 'extend';
`;

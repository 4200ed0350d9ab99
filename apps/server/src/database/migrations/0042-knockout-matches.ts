export const knockoutMatches = /* sql */ `
  -- A trigger, so that generating, importing, adding and moving matches all obey it.
  create function check_round_before_knockout() returns trigger language plpgsql as $$
  begin
    if exists (select from stages where league_id = new.league_id and first_round <= new.round) then
      raise check_violation using constraint = 'matches_knockout_round_check';
    end if;
    return new;
  end $$;
  create trigger check_round_before_knockout before insert or update of round on matches
    for each row when (new.knockout_tie_id is null) execute function check_round_before_knockout();
`;

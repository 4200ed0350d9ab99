export const postponedMatches = /* sql */ `
  alter table matches add column was_postponed boolean not null default false;
  comment on column matches.was_postponed is
    'True for a postponed match, also after it is cancelled or awarded by a withdrawal.';
  update matches set was_postponed = true where status = 'postponed';

  -- A trigger, so that imports and bulk updates maintain the column too.
  create function set_was_postponed() returns trigger language plpgsql as $$
  begin
    new.was_postponed := new.status = 'postponed'
      or (old.was_postponed and (new.status = 'cancelled' or new.is_awarded_by_withdrawal));
    return new;
  end $$;
  create trigger set_was_postponed_on_insert before insert on matches for each row
    when (new.status = 'postponed') execute function set_was_postponed();
  create trigger set_was_postponed_on_update before update on matches for each row
    when (old.was_postponed or new.status = 'postponed') execute function set_was_postponed();
`;

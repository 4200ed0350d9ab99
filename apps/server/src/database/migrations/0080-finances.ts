export const finances = /* sql */ `
  create type ledger_entry_type as enum (
    'entry_fee', 'match_fee', 'yellow_card_fine', 'red_card_fine', 'walkover_fine', 'referee_pay',
    'team_payment', 'pitch_payment', 'referee_payment', 'expense', 'other_income',
    'manual_charge', 'discount', 'team_refund', 'referee_allowance'
  );

  create table league_prices (
    league_id uuid primary key references leagues on delete cascade,
    entry_fee_minor_units bigint not null check (entry_fee_minor_units >= 0),
    match_fee_minor_units bigint not null check (match_fee_minor_units >= 0),
    yellow_card_fine_minor_units bigint not null check (yellow_card_fine_minor_units >= 0),
    red_card_fine_minor_units bigint not null check (red_card_fine_minor_units >= 0),
    walkover_fine_minor_units bigint not null check (walkover_fine_minor_units >= 0),
    referee_pay_minor_units bigint not null check (referee_pay_minor_units >= 0)
  );
  comment on table league_prices is 'Every price is 0 in a league without a row.';

  create table match_prices (
    match_id uuid primary key references matches on delete cascade,
    match_fee_minor_units bigint not null,
    yellow_card_fine_minor_units bigint not null,
    red_card_fine_minor_units bigint not null,
    walkover_fine_minor_units bigint not null,
    referee_pay_minor_units bigint not null
  );
  comment on table match_prices is 'The prices at confirmation, kept while the match is confirmed.';

  create table ledger_entries (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    league_id uuid not null references leagues on delete cascade,
    type ledger_entry_type not null,
    amount_minor_units bigint not null check (amount_minor_units <> 0),
    quantity integer not null check (quantity > 0),
    team_id uuid references teams on delete set null,
    referee_id uuid references users on delete set null,
    match_id uuid references matches on delete set null,
    reversed_entry_id uuid unique references ledger_entries,
    is_automatic boolean not null,
    note text,
    date date not null,
    created_at timestamptz not null,
    check ((amount_minor_units < 0) = (reversed_entry_id is not null))
  );
  create index on ledger_entries (league_id, date, sequence);
  create index on ledger_entries (team_id) where team_id is not null;
  create index on ledger_entries (referee_id, league_id) where referee_id is not null;
  create index on ledger_entries (match_id) where match_id is not null;

  -- A foreign key's "on delete" action is itself a trigger, so only it arrives at a depth above 1.
  create function protect_ledger_entries() returns trigger language plpgsql as $$
  begin
    if pg_trigger_depth() = 1 then
      raise exception 'ledger_entries is append-only; % is not allowed', tg_op;
    end if;
    if tg_op = 'DELETE' then
      return old;
    end if;
    -- The note of a deleted referee's entry may name them.
    if new.referee_id is distinct from old.referee_id then
      new.note := null;
    end if;
    return new;
  end $$;
  create trigger protect_rows before update or delete on ledger_entries
    for each row execute function protect_ledger_entries();
  create trigger protect_table before truncate on ledger_entries
    execute function protect_ledger_entries();

  create function check_team_ledger_reversed() returns trigger language plpgsql as $$
  begin
    -- An entry and its reversal sum to 0. The join finds nothing while the league is being deleted.
    if (
      select sum(amount_minor_units) from ledger_entries
      join leagues on leagues.id = ledger_entries.league_id
      where team_id = old.id
    ) > 0 then
      raise restrict_violation using constraint = 'teams_ledger_check';
    end if;
    return old;
  end $$;
  create trigger check_ledger_reversed before delete on teams
    for each row execute function check_team_ledger_reversed();

  -- Amounts are minor units of the league's currency and mean nothing in another.
  create function handle_currency_change() returns trigger language plpgsql as $$
  begin
    if exists (select from ledger_entries where league_id = old.id) then
      raise check_violation using constraint = 'leagues_currency_check';
    end if;
    delete from league_prices where league_id = old.id;
    return new;
  end $$;
  create trigger handle_currency_change before update of currency on leagues for each row
    when (old.currency <> new.currency) execute function handle_currency_change();
`;

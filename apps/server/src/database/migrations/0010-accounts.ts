export const accounts = /* sql */ `
  create type language as enum ('en', 'es');

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique check (email = lower(trim(email))),
    display_name text,
    language language not null default 'en',
    created_at timestamptz not null default now()
  );

  create table sign_in_codes (
    id integer generated always as identity (cycle) primary key,
    email text not null,
    code_hash text not null,
    attempt_count integer not null default 0,
    is_consumed boolean not null default false,
    created_at timestamptz not null
  );
  create index on sign_in_codes (email, id);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    current_token_hash text not null unique,
    previous_token_hash text unique,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
`;

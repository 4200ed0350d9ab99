export const community = /* sql */ `
  create type report_reason as enum ('abuse', 'hate', 'explicit', 'spam', 'other');

  alter table users add column terms_accepted_at timestamptz;

  create table posts (
    id uuid primary key,
    sequence bigint generated always as identity,
    league_id uuid not null references leagues on delete cascade,
    parent_id uuid,
    author_id uuid not null references users on delete cascade,
    body text not null,
    is_hidden boolean not null default false,
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (id, league_id),
    foreign key (parent_id, league_id) references posts (id, league_id) on delete cascade,
    check (char_length(body) between 1 and case when parent_id is null then 1000 else 500 end)
  );
  comment on column posts.parent_id is 'The post that a comment answers; null for a post.';
  create index on posts (league_id, sequence);
  create index on posts (parent_id, sequence) where parent_id is not null;
  create index on posts (author_id, league_id);

  create table post_images (
    id uuid primary key default gen_random_uuid(),
    post_id uuid unique references posts on delete set null,
    user_id uuid references users on delete set null,
    url text not null,
    created_at timestamptz not null
  );
  comment on column post_images.post_id is
    'Null before the post is published and after it is deleted; a job then deletes the files.';
  create index on post_images (user_id);

  create table content_reports (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null,
    post_id uuid not null,
    reporter_id uuid references users on delete set null,
    reason report_reason not null,
    created_at timestamptz not null,
    resolved_at timestamptz,
    unique (post_id, reporter_id),
    foreign key (post_id, league_id) references posts (id, league_id) on delete cascade
  );
  create index on content_reports (league_id, post_id) where resolved_at is null;
  create index on content_reports (reporter_id);

  create table user_blocks (
    user_id uuid not null references users on delete cascade,
    blocked_user_id uuid not null references users on delete cascade,
    sequence bigint generated always as identity,
    primary key (user_id, blocked_user_id),
    check (blocked_user_id <> user_id)
  );
  create index on user_blocks (blocked_user_id);

  create table barred_users (
    league_id uuid not null references leagues on delete cascade,
    user_id uuid not null references users on delete cascade,
    sequence bigint generated always as identity,
    reason text not null,
    barred_at timestamptz not null,
    primary key (league_id, user_id)
  );
  create index on barred_users (user_id);
`;

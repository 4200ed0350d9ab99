export const roleMailCounts = /* sql */ `
  create table role_mail_counts (
    organizer_id uuid not null references users on delete cascade,
    date date not null,
    mail_count integer not null,
    primary key (organizer_id, date)
  );
  comment on table role_mail_counts is
    'The mails to new staff that an organizer caused on a UTC date, in any league.';
`;

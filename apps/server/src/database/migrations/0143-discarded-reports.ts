export const discardedReports = /* sql */ `
  alter table match_reports add column is_discarded boolean not null default false;
  comment on column match_reports.is_discarded is
    'An organizer postponed or cancelled the match after this report, which no longer counts.';
`;

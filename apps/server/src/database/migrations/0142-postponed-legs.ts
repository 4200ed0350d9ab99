export const postponedLegs = /* sql */ `
  alter table knockout_legs add column was_postponed boolean not null default false;
  comment on column knockout_legs.was_postponed is
    'Whether its match was postponed when a reopened result last cancelled it.';
`;

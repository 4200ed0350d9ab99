export const workerHeartbeats = /* sql */ `
  create table worker_heartbeats (
    pool_id text primary key,
    recorded_at timestamptz not null
  );
  comment on column worker_heartbeats.pool_id is 'The value of graphile_worker.jobs.locked_by.';
`;

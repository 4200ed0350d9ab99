import { createPool, runDueJobs } from '@league/server';
import type { Demo } from './demo-types';

/**
 * The season is played within seconds and before anyone follows a team. This gives followers and
 * players the notices that they would have got, removes staff's outdated ones, and moves each
 * notice to the time of its match.
 */
export async function seedNotifications({ server }: Demo): Promise<void> {
  await runDueJobs(server.context);
  const pool = createPool(server.context.settings.databaseUrl, server.context.logger);
  await pool.query(/* sql */ `
    insert into notifications (user_id, cause_id)
    select follows.user_id, causes.id
    from notification_causes as causes
    join matches on matches.id = causes.match_id
    join follows on follows.team_id in (matches.home_team_id, matches.away_team_id)
    where causes.type in ('goal', 'result') and causes.audience is null
    union
    select players.user_id, causes.id
    from notification_causes as causes
    join players on players.id = causes.player_id
    where causes.type = 'sanction' and causes.audience is null and players.user_id is not null
    on conflict do nothing;

    delete from notification_causes using matches
    where matches.id = match_id and (
      (type = 'report_submitted' and status = 'confirmed')
      or (type = 'referee_assigned' and kickoff_at not between now() and now() + interval '2 days')
    );

    update notification_causes set created_at = least(created_at, coalesce(
      (select occurred_at from match_events where match_id = matches.id and id::text = cause_key),
      (select max(occurred_at) from match_events where match_id = matches.id)
    ))
    from matches
    where matches.id = match_id and type in ('goal', 'result', 'report_submitted', 'sanction');

    update notifications set is_read = true
    from notification_causes as causes
    where causes.id = cause_id and causes.created_at < now() - interval '1 hour';
  `);
  await pool.end();
}

import type { MatchSummary } from '@league/api';
import type { Language } from '@league/domain';
import dayjs from 'dayjs';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { isLeagueVisible, requireVisibleLeagueId } from '../access/league-access';
import { listLeagueMatches } from '../matches/list-league-matches';
import { selectMatchSummaries } from '../matches/match-queries';
import { getTeamWithLeague } from '../teams/team-queries';
import { isRefereeOfAnyLeague } from './calendar-feeds';

const REFEREE_HISTORY_DAYS = 90;
const REFEREE_MATCH_LIMIT = 500;

export interface CalendarContent {
  name: string;
  language: Language;
  matches: MatchSummary[];
}

interface Subscriber {
  userId: string | null;
  language: Language;
}

export async function getTeamCalendar(
  { database, clock }: Context,
  { userId, language }: Subscriber,
  teamId: string,
): Promise<CalendarContent> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'teams', teamId);
  const [{ team }, { items }] = await Promise.all([
    getTeamWithLeague(database, teamId, clock.now()),
    listLeagueMatches(database, leagueId, { teamId }),
  ]);
  return { name: team.name, language, matches: items };
}

async function getRefereeCalendar(
  { database, clock, translators }: Context,
  { userId, language }: Subscriber & { userId: string },
): Promise<CalendarContent> {
  if (!(await isRefereeOfAnyLeague(database, userId))) throw createNotFoundError();
  const earliestKickoffAt = dayjs(clock.now()).subtract(REFEREE_HISTORY_DAYS, 'day').toISOString();
  const matches = await selectMatchSummaries(database)
    .where('matches.refereeId', '=', userId)
    .where('matches.kickoffAt', '>', earliestKickoffAt)
    .where(isLeagueVisible(userId))
    .orderBy('matches.kickoffAt')
    .limit(REFEREE_MATCH_LIMIT)
    .execute();
  return { name: translators[language].t('calendar:refereeFeedName'), language, matches };
}

/** The secret identifies its owner, whose access is checked on every request. */
export async function getSecretCalendar(
  context: Context,
  secret: string,
): Promise<CalendarContent> {
  const { teamId, ...owner } = await context.database
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(['teamId', 'userId', 'language'])
    .where('secret', '=', secret)
    .executeTakeFirstOrThrow(createNotFoundError);
  return teamId ? getTeamCalendar(context, owner, teamId) : getRefereeCalendar(context, owner);
}

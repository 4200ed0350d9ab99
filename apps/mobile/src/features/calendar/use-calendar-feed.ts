import {
  createCalendarFeedEndpoint,
  getPublicCalendarPath,
  listCalendarFeedsEndpoint,
  type CalendarFeed,
  type TeamDetail,
} from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { selectLanguage } from '@league/domain';
import { useTranslation } from 'react-i18next';
import { useDevice, useSession } from '../../services/services-context';

export type CalendarTeam = Pick<TeamDetail, 'id' | 'name' | 'league'>;

interface CalendarFeedState {
  isPublic: boolean;
  /** The user's secret feed, if they have created one. */
  secretFeed: CalendarFeed | undefined;
  /** Creates the secret feed when one is needed. */
  getFeedUrl(): Promise<string>;
}

/** The feed of `team`, or without one the feed of the matches that the user referees. */
export function useCalendarFeed(team: CalendarTeam | undefined): CalendarFeedState {
  const { i18n } = useTranslation();
  const { serverUrl } = useDevice();
  const { user } = useSession();
  const { data } = useApiQuery(listCalendarFeedsEndpoint, {}, { enabled: user !== null });
  const createFeed = useApiMutation(createCalendarFeedEndpoint);
  const teamId = team?.id ?? null;
  const publicPath = team?.league.isPublic
    ? getPublicCalendarPath(team.id, selectLanguage([i18n.language]))
    : null;
  return {
    isPublic: publicPath !== null,
    secretFeed: data?.items.find((feed) => feed.teamId === teamId),
    async getFeedUrl() {
      const path = publicPath ?? (await createFeed.mutateAsync({ body: { teamId } })).path;
      return serverUrl + path;
    },
  };
}

import { idSchema } from '@league/api';
import type { Kit } from '@league/domain';
import {
  formatKickoff,
  formatMatchContext,
  formatMatchStatus,
  formatMatchTitle,
} from '@league/locales';
import type { i18n } from 'i18next';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { isLeagueVisible, requireVisibleLeagueId } from '../access/league-access';
import { selectLeagueListings } from '../discovery/league-listings';
import { previewInvite } from '../invites/preview-invite';
import { selectMatchSummaries } from '../matches/match-queries';
import { getTeamWithLeague } from '../teams/team-queries';

/** What a chat app shows for a link. */
export interface PageDescription {
  title: string;
  description: string;
  /** The crests in the preview image. */
  kits?: Kit[];
  /** Asks search engines not to list the page. */
  isUnlisted?: boolean;
}

export interface PageRequest {
  translator: i18n;
  /** The path's `:id`, not yet validated. */
  id: string;
  ipAddress: string;
}

/** Throws a RequestError unless an anonymous reader may see the page. */
export type DescribePage = (
  context: Context,
  request: PageRequest,
) => PageDescription | Promise<PageDescription>;

function parseId(id: string): string {
  const result = idSchema.safeParse(id);
  if (!result.success) throw createNotFoundError();
  return result.data;
}

const describeLeaguePage: DescribePage = async ({ database }, { translator, id }) => {
  const { name, city, season, sampleTeams } = await selectLeagueListings(database)
    .where('id', '=', parseId(id))
    .where(isLeagueVisible(null))
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    title: name,
    description: translator.t('publicPages:leagueDescription', { city, season }),
    kits: sampleTeams.map((team) => team.kit),
  };
};

const describeTeamPage: DescribePage = async ({ database, clock }, { translator, id }) => {
  await requireVisibleLeagueId(database, null, 'teams', parseId(id));
  const { team, league } = await getTeamWithLeague(database, id, clock.now());
  return {
    title: team.name,
    description: translator.t('publicPages:teamDescription', { league: league.name }),
    kits: [team.kit],
  };
};

const describeMatchPage: DescribePage = async ({ database }, { translator, id }) => {
  const match = await selectMatchSummaries(database)
    .where('matches.id', '=', parseId(id))
    .where(isLeagueVisible(null))
    .executeTakeFirstOrThrow(createNotFoundError);
  const formatState = match.status === 'scheduled' ? formatKickoff : formatMatchStatus;
  return {
    title: formatMatchTitle(translator, match),
    description: `${formatState(translator, match)} · ${formatMatchContext(translator, match)}`,
    kits: [match.homeTeam.kit, match.awayTeam.kit],
  };
};

const describeInvitePage: DescribePage = async (context, { translator, id, ipAddress }) => {
  const { team, league } = await previewInvite(context, { userId: null, ipAddress }, id);
  return {
    title: translator.t('publicPages:invite.title', { team: team.name }),
    description: translator.t('publicPages:invite.description', { league: league.name }),
    kits: [team.kit],
    isUnlisted: true,
  };
};

function describeStaticPage(name: 'start' | 'privacy' | 'terms' | 'deleteAccount'): DescribePage {
  return (_, { translator }) => ({
    title: translator.t(`publicPages:${name}.title`),
    description: translator.t(`publicPages:${name}.description`),
  });
}

/** By path. apps/web/src/public/Routes.tsx lists the same paths. */
export const PUBLIC_PAGES: Record<string, DescribePage> = {
  '/': describeStaticPage('start'),
  '/delete-account': describeStaticPage('deleteAccount'),
  '/join/:id': describeInvitePage,
  '/leagues/:id': describeLeaguePage,
  '/matches/:id': describeMatchPage,
  '/privacy': describeStaticPage('privacy'),
  '/teams/:id': describeTeamPage,
  '/terms': describeStaticPage('terms'),
};

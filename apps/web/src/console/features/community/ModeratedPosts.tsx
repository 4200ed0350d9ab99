import { listModeratedPostsEndpoint, type ModerationFilter } from '@league/api';
import { useApiPagedQuery } from '@league/api/react';
import { EyeOff, MessagesSquare, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { NextPageButton } from '../../ui/ShowMoreButton';
import { ModeratedPostCard } from './ModeratedPostCard';

const EMPTY_ICONS = { reported: ShieldCheck, recent: MessagesSquare, hidden: EyeOff };

export function ModeratedPosts({ filter }: { filter: ModerationFilter }): ReactNode {
  const { t } = useTranslation('consoleCommunity');
  const { id } = useLeague();
  const query = useApiPagedQuery(listModeratedPostsEndpoint, { params: { id }, query: { filter } });
  return (
    <>
      <QueryView query={query}>
        {(posts) =>
          posts.length === 0 ? (
            <EmptyState
              icon={EMPTY_ICONS[filter]}
              title={t(`emptyTitles.${filter}`)}
              message={t(`emptyMessages.${filter}`)}
            />
          ) : (
            posts.map((post) => <ModeratedPostCard key={post.id} post={post} />)
          )
        }
      </QueryView>
      <NextPageButton label={t('showMore')} query={query} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ScreenFooter } from '../../../ui';
import { useCommunitiesQuery, useCommunity } from '../use-communities';
import { CommentForm, type CommentFormProps } from './CommentForm';

/** The comment form, or the reason why the user cannot comment. */
export function ThreadFooter({ post, onSent }: CommentFormProps): ReactNode {
  const { t } = useTranslation(['community', 'errors']);
  const isLoaded = useCommunitiesQuery().data !== undefined;
  const community = useCommunity(post.leagueId);
  const { navigate } = useNavigation();
  if (!isLoaded) return null;
  return (
    <ScreenFooter>
      {!community && (
        <Banner
          tone="neutral"
          icon={Info}
          message={t('errors:follow_required')}
          action={{
            label: t('openLeague'),
            onPress: () => navigate('League', { leagueId: post.leagueId }),
          }}
        />
      )}
      {community?.isBarred && (
        <Banner tone="warning" icon={Ban} message={t('errors:posting_barred')} />
      )}
      {community && !community.isBarred && <CommentForm post={post} onSent={onSent} />}
    </ScreenFooter>
  );
}

import type { FollowTarget } from '@league/api';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useSession } from '../../services/services-context';
import { Button } from '../../ui';
import { useFollow } from './use-follows';

const SURFACE_VARIANTS = { follow: 'primary', following: 'subtle' } as const;
const KIT_VARIANTS = { follow: 'primaryOnKit', following: 'outlineOnKit' } as const;

interface FollowButtonProps extends FollowTarget {
  /** The league's or team's name, for screen readers. */
  name: string;
  /** White, for a KitGradient. */
  isOnKit?: boolean;
}

export function FollowButton({ name, isOnKit = false, ...target }: FollowButtonProps): ReactNode {
  const { t } = useTranslation('follows');
  const navigation = useNavigation();
  const device = useDevice();
  const { user } = useSession();
  const { isFollowing, setIsFollowing } = useFollow(target);
  const state = isFollowing ? 'following' : 'follow';

  function toggleFollow(): void {
    if (!user) return navigation.navigate('SignIn', { followTarget: target });
    device.playHaptic('selection');
    setIsFollowing(!isFollowing);
  }

  return (
    <Button
      size="small"
      variant={isOnKit ? KIT_VARIANTS[state] : SURFACE_VARIANTS[state]}
      icon={isFollowing ? Check : undefined}
      label={t(state)}
      aria-label={t(`${state}Name`, { name })}
      accessibilityHint={isFollowing ? t('unfollowHint') : undefined}
      onPress={toggleFollow}
    />
  );
}

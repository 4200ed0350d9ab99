import type { FollowTarget } from '@league/api';
import { COLORS } from '@league/theme';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice, useSession } from '../../services/services-context';
import { Icon, Text, Touchable } from '../../ui';
import { useFollow } from './use-follows';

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
  const followingColor = isOnKit ? 'onKit' : 'primary';

  function toggleFollow(): void {
    if (!user) return navigation.navigate('SignIn', { followTarget: target });
    device.playHaptic('selection');
    setIsFollowing(!isFollowing);
  }

  return (
    <Touchable
      aria-label={t(isFollowing ? 'followingName' : 'followName', { name })}
      accessibilityHint={isFollowing ? t('unfollowHint') : undefined}
      hitSlop={4}
      style={[styles.button, isOnKit ? styles.onKit(isFollowing) : styles.onSurface(isFollowing)]}
      onPress={toggleFollow}
    >
      {isFollowing && <Icon icon={Check} size={16} color={followingColor} />}
      <Text
        weight="semibold"
        size={14}
        color={isFollowing ? followingColor : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
        style={isOnKit && !isFollowing && styles.labelOnWhite}
      >
        {t(isFollowing ? 'following' : 'follow')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 84,
    minHeight: theme.touchTarget - 8,
    paddingHorizontal: 14,
    borderRadius: theme.radii.sheet,
  },
  onSurface: (isFollowing: boolean) => ({
    backgroundColor: isFollowing ? theme.colors.primarySubtle : theme.colors.primary,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  }),
  onKit: (isFollowing: boolean) => ({
    backgroundColor: isFollowing ? 'transparent' : theme.colors.onKit,
    borderWidth: Math.max(1.5, theme.outlineWidth),
    borderColor: theme.colors.onKit,
  }),
  labelOnWhite: { color: COLORS.light.text },
}));

import { getErrorCode } from '@league/api';
import { TONES, type Tone } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const color = TONES[tone].text;
  return (
    <Row gap={12} style={[styles.banner, styles.tone(tone)]}>
      <Icon icon={icon} size={title ? 22 : 18} color={color} />
      <Column grow>
        {title ? (
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" weight={title ? 'regular' : 'medium'} color={color}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable hitSlop={16} style={styles.action} onPress={action.onPress}>
          <Text
            variant="caption"
            weight="semibold"
            color={color}
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Why an action failed. Screen readers say it when it appears. */
export function AlertBanner({
  message,
  action,
}: {
  message: string;
  action?: BannerProps['action'];
}): ReactNode {
  useAnnouncement(message);
  return <Banner tone="danger" icon={CircleAlert} message={message} action={action} />;
}

/** Why a save failed, in the user's words. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('errors');
  return error && <AlertBanner message={t(getErrorCode(error))} />;
}

const styles = StyleSheet.create((theme) => ({
  banner: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: theme.radii.card },
  tone: (tone: Tone) => ({
    backgroundColor: theme.colors[TONES[tone].background],
    borderWidth: tone === 'neutral' ? theme.dividerWidth : theme.outlineWidth,
    borderColor: tone === 'neutral' ? theme.colors.border : theme.colors[TONES[tone].text],
  }),
  action: { maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
}));

import { TONES, type Tone } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, Icon, Row, Text, useAnnouncement, type ButtonProps } from '../../../ui';
import { DoubleTapGuard } from '../console/DoubleTapGuard';

interface VoiceMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
}

export function VoiceMessage({ icon, tone, title, message }: VoiceMessageProps): ReactNode {
  // The `success` tone shows while the microphone is open, which would hear the screen reader.
  useAnnouncement(tone === 'success' ? null : title);
  return (
    <Column align="center" gap={8}>
      <View style={[styles.disc, styles.tone(tone)]}>
        <Icon icon={icon} size={40} color={TONES[tone].text} />
      </View>
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

interface VoiceActionsProps {
  secondary: ButtonProps;
  primary?: ButtonProps;
}

/** The steps replace each other's buttons by themselves, so a tap meant for the last one is ignored. */
export function VoiceActions({ secondary, primary }: VoiceActionsProps): ReactNode {
  return (
    <Row gap={8} align="stretch">
      <Button grow size="large" variant="outline" style={styles.action} {...secondary} />
      {primary && <Button grow size="large" style={styles.action} {...primary} />}
      <DoubleTapGuard />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: {
    marginVertical: 4,
    padding: 24,
    borderRadius: theme.radii.pill,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  },
  tone: (tone: Tone) => ({ backgroundColor: theme.colors[TONES[tone].background] }),
  action: { paddingHorizontal: 4 },
}));

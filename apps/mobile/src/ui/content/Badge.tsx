import { TONES, type Tone } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const color = TONES[tone].text;
  return (
    <View style={[styles.badge, styles.tone(tone)]}>
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: theme.radii.card,
    borderWidth: theme.isHighContrast ? 2 : 0,
  },
  tone: (tone: Tone) => ({
    backgroundColor: theme.colors[TONES[tone].background],
    borderColor: theme.colors[TONES[tone].text],
  }),
}));

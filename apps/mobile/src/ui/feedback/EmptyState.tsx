import { PITCH } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';

function PitchDrawing({ icon }: { icon: LucideIcon }): ReactNode {
  const { colors, radii, isHighContrast } = useUnistyles().theme;
  const { width, height } = PITCH;
  const line = {
    stroke: colors.primary,
    strokeWidth: 1.5,
    strokeOpacity: isHighContrast ? 1 : 0.35,
  };
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} rx={radii.card} fill={colors.primarySubtle} />
        <Path d={PITCH.lines} fill="none" strokeLinejoin="round" {...line} />
        <Circle
          cx={width / 2}
          cy={height / 2}
          r={PITCH.centerRadius}
          fill={colors.surface}
          {...line}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={26} color="primary" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What will appear here, or what went wrong. */
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap={20} style={styles.container}>
      <PitchDrawing icon={icon} />
      <Column gap={6} style={styles.block}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap={8} style={styles.block}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 40 },
  block: { width: '100%', maxWidth: 320 },
  icon: {
    position: 'absolute',
    width: PITCH.width,
    height: PITCH.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

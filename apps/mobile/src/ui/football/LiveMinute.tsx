import type { MatchSummary } from '@league/api';
import { useNow } from '@league/api/react';
import { formatLiveMinute } from '@league/locales';
import { COLORS } from '@league/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';

const TICK_INTERVAL_MS = 5000;

interface LiveMinuteProps {
  match: MatchSummary;
  isOnKit?: boolean;
}

/** The running minute of a match in play. A tick re-renders this pill alone. */
export function LiveMinute({ match, isOnKit = false }: LiveMinuteProps): ReactNode {
  const { i18n } = useTranslation();
  const nowMs = useNow(TICK_INTERVAL_MS);
  return (
    <View style={[styles.pill, isOnKit && styles.pillOnKit]}>
      <View style={[styles.dot, isOnKit && styles.dotOnKit]} />
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        color="danger"
        style={isOnKit && styles.minuteOnKit}
      >
        {formatLiveMinute(i18n, match, nowMs)}
      </Text>
    </View>
  );
}

// On a kit the pill is white in every theme, so the dark theme's pale red would not read.
const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: theme.isHighContrast ? 2 : 0,
    borderColor: theme.colors.danger,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.dangerSubtle,
  },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: theme.colors.danger },
  pillOnKit: { borderWidth: 0, backgroundColor: theme.colors.onKit },
  dotOnKit: { backgroundColor: theme.isDark ? COLORS.light.danger : theme.colors.danger },
  minuteOnKit: { color: theme.isDark ? COLORS.light.danger : theme.colors.danger },
}));

import type { TeamResult } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';

/** One W, D or L of a team's form. */
export function ResultBadge({
  result,
  size = 18,
}: {
  result: TeamResult;
  size?: number;
}): ReactNode {
  const { t } = useTranslation('match');
  return (
    <View
      accessible
      role="img"
      aria-label={t(`result.${result}`)}
      style={[styles.badge, styles.result(result), { width: size, height: size }]}
    >
      <Text size={size * 0.58} weight="semibold" color="onKit" allowFontScaling={false}>
        {t(`shortResult.${result}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.small },
  result: (result: TeamResult) => ({ backgroundColor: theme.colors[result] }),
}));

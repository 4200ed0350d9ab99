import type { Kit } from '@league/domain';
import { getKitGradient } from '@league/theme';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

interface KitGradientProps {
  kit: Kit;
  awayKit?: Kit;
  /** `header` lies under the status bar and turns its text light. `card` has rounded corners. */
  variant: 'header' | 'card';
  children: ReactNode;
}

/** A background in the teams' colours for `onKit` text. In Sun mode it is solid black. */
export function KitGradient({ kit, awayKit, variant, children }: KitGradientProps): ReactNode {
  const { colors, radii, isHighContrast } = useUnistyles().theme;
  const isFocused = useIsFocused();
  const kitColors = useMemo(() => getKitGradient(kit, awayKit), [kit, awayKit]);
  return (
    <LinearGradient
      colors={isHighContrast ? [colors.primary, colors.primary] : kitColors}
      start={{ x: 0, y: 0 }}
      end={awayKit ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={variant === 'card' && { borderRadius: radii.card, overflow: 'hidden' }}
    >
      {variant === 'header' && isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

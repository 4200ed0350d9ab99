import type { Kit } from '@league/domain';
import { getKitGradient } from '@league/theme';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

const SHADE_COLORS = ['#00000000', '#00000059'] as const;

interface KitProps {
  kit: Kit;
  awayKit?: Kit;
}

/** The first and last colour of a KitGradient. In Sun mode both are black. */
export function useKitColors({ kit, awayKit }: KitProps): [string, string] {
  const { colors, isHighContrast } = useUnistyles().theme;
  const kitColors = useMemo(() => getKitGradient(kit, awayKit), [kit, awayKit]);
  return isHighContrast ? [colors.primary, colors.primary] : kitColors;
}

/** The `backdrop` of a ScrollContent whose header is a KitGradient. */
export function KitBackdrop(kits: KitProps): ReactNode {
  const [firstColor, lastColor] = useKitColors(kits);
  return (
    <LinearGradient
      colors={[firstColor, kits.awayKit ? lastColor : firstColor]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ position: 'absolute', width: '100%', height: '50%' }}
    />
  );
}

interface KitGradientProps extends KitProps {
  /** `header` lies under the status bar and turns its text light. `card` has rounded corners. */
  variant: 'header' | 'card';
  /** Darkens the gradient towards its bottom edge. Defaults to true with an `awayKit`. */
  isShaded?: boolean;
  children: ReactNode;
}

/** A background in the teams' colours for `onKit` text. */
export function KitGradient({
  kit,
  awayKit,
  variant,
  isShaded = Boolean(awayKit),
  children,
}: KitGradientProps): ReactNode {
  const { radii } = useUnistyles().theme;
  const isFocused = useIsFocused();
  const kitColors = useKitColors({ kit, awayKit });
  return (
    <LinearGradient
      colors={kitColors}
      start={{ x: 0, y: 0 }}
      end={awayKit ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={variant === 'card' && { borderRadius: radii.card, overflow: 'hidden' }}
    >
      {variant === 'header' && isFocused && <StatusBar style="light" />}
      {isShaded && (
        <LinearGradient
          colors={SHADE_COLORS}
          style={{ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }}
        />
      )}
      {children}
    </LinearGradient>
  );
}

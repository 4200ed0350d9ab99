import type { Kit } from '@league/domain';
import { getKitGradient, type Gradient } from '@league/theme';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

const SHADE_COLORS = ['#00000000', '#00000059'] as const;
const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: 1, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };

export interface KitProps {
  kit: Kit;
  awayKit?: Kit;
}

/** In Sun mode every stop is black. */
function useKitGradient({ kit, awayKit }: KitProps): Gradient {
  const { colors, isHighContrast } = useUnistyles().theme;
  const gradient = useMemo(() => getKitGradient(kit, awayKit), [kit, awayKit]);
  return isHighContrast ? [colors.primary, colors.primary] : gradient;
}

function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}

/** Continues the top edge of a KitGradient behind the upper half of a screen and its status bar. */
export function KitBackdrop(kits: KitProps): ReactNode {
  const gradient = useKitGradient(kits);
  return (
    <LinearGradient
      colors={kits.awayKit ? gradient : [gradient[0], gradient[0]]}
      start={TOP_LEFT}
      end={TOP_RIGHT}
      style={{ position: 'absolute', width: '100%', height: '50%' }}
    >
      <LightStatusBar />
    </LinearGradient>
  );
}

interface KitGradientProps extends KitProps {
  /** `header` lies under the status bar and turns its text light. `card` has rounded corners. */
  variant?: 'header' | 'card';
  children: ReactNode;
}

/** A background in the teams' colours for `onKit` text. It darkens towards its bottom edge. */
export function KitGradient({ kit, awayKit, variant, children }: KitGradientProps): ReactNode {
  const { radii } = useUnistyles().theme;
  return (
    <LinearGradient
      colors={useKitGradient({ kit, awayKit })}
      start={TOP_LEFT}
      end={awayKit ? TOP_RIGHT : BOTTOM_LEFT}
      style={variant === 'card' && { borderRadius: radii.card, overflow: 'hidden' }}
    >
      {variant === 'header' && <LightStatusBar />}
      {awayKit && (
        <LinearGradient
          colors={SHADE_COLORS}
          style={{ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }}
        />
      )}
      {children}
    </LinearGradient>
  );
}

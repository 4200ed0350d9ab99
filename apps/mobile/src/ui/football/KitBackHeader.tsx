import type { Kit } from '@league/domain';
import { getKitGradient } from '@league/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { BackHeader } from '../layout/Header';

interface KitBackHeaderProps {
  kit: Kit;
  actions?: ReactNode;
}

/** Stays in place above a KitGradient that scrolls, in the gradient's first colour. */
export function KitBackHeader({ kit, actions }: KitBackHeaderProps): ReactNode {
  const { colors, isHighContrast } = useUnistyles().theme;
  const [kitColor] = getKitGradient(kit);
  return (
    <View style={{ backgroundColor: isHighContrast ? colors.primary : kitColor }}>
      <BackHeader color="onKit" actions={actions} />
    </View>
  );
}

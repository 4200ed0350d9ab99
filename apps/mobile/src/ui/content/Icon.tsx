import type { ColorName } from '@league/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden>
      <Glyph size={size} color={theme.colors[color]} strokeWidth={theme.isHighContrast ? 2.5 : 2} />
    </View>
  );
}

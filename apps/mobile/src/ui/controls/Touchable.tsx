import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button role and visible press feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // Sun mode has no transparency, so a press shrinks the control instead.
  pressed: {
    opacity: theme.isHighContrast ? 1 : 0.6,
    transform: [{ scale: theme.isHighContrast ? 0.95 : 1 }],
  },
}));

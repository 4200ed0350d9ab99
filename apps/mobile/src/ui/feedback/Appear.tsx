import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 160;

interface AppearProps {
  /** Where the content starts, in points below its final position. */
  offsetY?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades and slides in on mount; a new `key` replays it. Reanimated honours Reduce Motion. */
export function Appear({ offsetY = 8, style, children }: AppearProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

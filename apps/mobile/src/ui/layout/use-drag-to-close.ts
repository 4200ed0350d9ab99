import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers, ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSE_DISTANCE = 64;

interface DragToClose {
  /** For the view that the finger drags. */
  dragHandlers: GestureResponderHandlers;
  /** For the Animated.View that follows the finger. */
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useDragToClose(onClose: () => void): DragToClose {
  const startY = useRef(0);
  const offsetY = useSharedValue(0);
  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(nativeEvent.pageY - startY.current, 0);
  const resetOffset = (): void => offsetY.set(withTiming(0));

  return {
    dragStyle: useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offsetY.get() }] })),
    dragHandlers: {
      // A Modal takes each touch that no child claims at its start, and then asks no child again.
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => offsetY.set(getDistance(event)),
      onResponderTerminate: resetOffset,
      onResponderRelease(event) {
        resetOffset();
        if (getDistance(event) > CLOSE_DISTANCE) onClose();
      },
    },
  };
}

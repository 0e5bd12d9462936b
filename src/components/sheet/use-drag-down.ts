import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const CLOSING_DISTANCE = 90;

interface Drag {
  distance: Animated.Value;
  handlers: GestureResponderHandlers;
}

/** Follows a finger downwards. It always springs back, since `onClose` may only ask a question. */
export function useDragDown(onClose: () => void): Drag {
  const [distance] = useState(() => new Animated.Value(0));
  const [startY, setStartY] = useState(0);
  const draggedBy = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(nativeEvent.pageY - startY, 0);

  function springBack(): void {
    Animated.spring(distance, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return {
    distance,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => setStartY(nativeEvent.pageY),
      onResponderMove: (event) => distance.setValue(draggedBy(event)),
      onResponderTerminate: springBack,
      onResponderRelease: (event) => {
        if (draggedBy(event) >= CLOSING_DISTANCE) onClose();
        springBack();
      },
    },
  };
}

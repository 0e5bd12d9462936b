import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

function toward(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
}

const MOTIONS: Record<'enter' | 'pulse', (value: Animated.Value) => Animated.CompositeAnimation> = {
  enter: (value) => toward(value, 1, 260),
  pulse: (value) =>
    Animated.loop(Animated.sequence([toward(value, 1, 700), toward(value, 0, 700)])),
};

/** A value that moves from 0 to 1, or stands at 1 for someone who asked for less motion. */
export function useMotion(motion: keyof typeof MOTIONS): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();

  useEffect(() => {
    if (reduced) return value.setValue(1);
    const animation = MOTIONS[motion](value);
    animation.start();
    return () => animation.stop();
  }, [motion, reduced, value]);

  return value;
}

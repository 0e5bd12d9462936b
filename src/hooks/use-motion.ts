import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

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

  useEffect(() => {
    let mounted = true;
    const animation = MOTIONS[motion](value);
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!mounted) return;
      if (reduced) value.setValue(1);
      else animation.start();
    });
    return () => {
      mounted = false;
      animation.stop();
    };
  }, [motion, value]);

  return value;
}

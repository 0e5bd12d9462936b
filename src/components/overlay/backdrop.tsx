import { use } from 'react';
import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet } from 'react-native';

import { useBackKey } from '@/hooks/use-back-key';
import { useMotion } from '@/hooks/use-motion';
import { colors } from '@/styles';

import { OnTopContext } from './overlay-context';

/** Dims what is behind. A tap on it, or Android's back button, asks to close. */
export function Backdrop({ onClose }: { onClose(): void }): ReactElement {
  const opacity = useMotion('enter');
  useBackKey(use(OnTopContext), onClose);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity }]}
    >
      <Pressable
        testID="backdrop"
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import type { DimensionValue } from 'react-native';

import { useMotion } from '@/hooks/use-motion';
import { text } from '@/localization';

import { styles } from './skeleton.styles';

interface Props {
  /** One bar for each. */
  widths?: DimensionValue[];
  height?: number;
  label?: string;
}

/** Stands in for content that is on its way. */
export function Skeleton({
  widths = ['100%', '100%', '100%'],
  height = 56,
  label = text.common.loading,
}: Props): ReactElement {
  const opacity = useMotion('pulse').interpolate({ inputRange: [0, 1], outputRange: [0.45, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.bars, { opacity }]}
    >
      {widths.map((width, index) => (
        <View key={index} style={[styles.bar, { width, height }]} />
      ))}
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/components/app-text/app-text';
import { colors } from '@/styles';

import { GRID, ICON_SHAPES } from './icon-shapes';
import type { IconName } from './icon-shapes';
import { styles } from './icon.styles';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.grid, { transform: [{ scale: size / GRID }] }]}>
        {ICON_SHAPES[name].map((shape, index) => (
          <View key={index} style={[{ borderColor: colors[tone] }, shape]} />
        ))}
      </View>
    </View>
  );
}

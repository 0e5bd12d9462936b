import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import { colors, maxScaleOf } from '@/styles';
import type { TextVariant } from '@/styles';

import { styles } from './app-text.styles';

export type Tone =
  'text' | 'textSecondary' | 'accent' | 'warning' | 'danger' | 'success' | 'ground';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

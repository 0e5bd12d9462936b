import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { colors } from '@/styles';

interface Props {
  children: string;
  size: number;
}

/** Emoji as a picture: of a fixed size, and silent to a screen reader. */
export function Emoji({ children, size }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      // Android fades emoji by the text colour's alpha, and its default colour has some.
      style={{ color: colors.text, fontSize: size, lineHeight: Math.round(size * 1.25) }}
    >
      {children}
    </Text>
  );
}

import type { FlexWidgetStyle, TextWidgetStyle } from 'react-native-android-widget';

import { colors, radius, space } from '@/styles';

export const card: FlexWidgetStyle = {
  backgroundGradient: { from: colors.cardTop, to: colors.cardBottom, orientation: 'TOP_BOTTOM' },
  borderRadius: radius.sheet,
  height: 'match_parent',
  justifyContent: 'space-between',
  padding: space.md,
  width: 'match_parent',
};

export const text = {
  caption: { color: colors.text, fontSize: 12, fontWeight: '500' },
  detail: { color: colors.text, fontSize: 13 },
  emojis: { color: colors.text, fontSize: 24 },
  headline: { color: colors.text, fontSize: 16, fontWeight: '700' },
  temperatures: { color: colors.text, fontSize: 22, fontWeight: '700' },
} satisfies Record<string, TextWidgetStyle>;

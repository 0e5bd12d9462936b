import { Platform } from 'react-native';
import type { ViewStyle } from 'react-native';

import { colors } from './colors';
import { MAX_WIDTH, radius } from './metrics';

const gradientProperty = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

export const surfaces = {
  gradient: {
    backgroundColor: colors.card,
    [gradientProperty]: `linear-gradient(180deg, ${colors.cardTop}, ${colors.cardBottom})`,
  },
  floating: {
    backgroundColor: colors.panel,
    borderColor: colors.divider,
    borderWidth: 1,
    boxShadow: `0 12px 32px ${colors.backdrop}`,
  },
  /** Where a day could be. */
  vacant: {
    borderColor: colors.outline,
    borderRadius: radius.row,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  column: { alignSelf: 'center', maxWidth: MAX_WIDTH, width: '100%' },
} as const satisfies Record<string, ViewStyle>;

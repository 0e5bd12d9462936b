import { StyleSheet } from 'react-native';

import { colors, space } from '@/styles';

export const styles = StyleSheet.create({
  progress: { gap: space.sm },
  words: {
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  track: { backgroundColor: colors.veil, borderRadius: 2, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: 4 },
});

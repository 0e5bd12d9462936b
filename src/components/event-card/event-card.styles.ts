import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  event: {
    backgroundColor: colors.well,
    borderRadius: radius.row,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
  },
  stripe: { backgroundColor: colors.cardTop, borderRadius: 2, width: 4 },
  words: { flex: 1, gap: space.xs },
});

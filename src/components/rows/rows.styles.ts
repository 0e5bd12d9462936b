import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  group: { borderRadius: radius.row, gap: 1, overflow: 'hidden' },
  row: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  swatch: { borderRadius: 7, height: 14, marginHorizontal: 3, width: 14 },
  mark: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: 12,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  markChosen: { backgroundColor: colors.cardTop, borderColor: colors.cardTop },
  switch: { pointerEvents: 'none' },
});

import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderRadius: radius.sheet,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
  },
  chosen: { backgroundColor: colors.cardTop },
  search: { backgroundColor: colors.ground, borderColor: colors.outline, borderWidth: 1 },
  name: { flexShrink: 1 },
});

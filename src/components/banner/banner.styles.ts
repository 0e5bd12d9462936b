import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.panel,
    borderRadius: radius.row,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  emphasis: { flexShrink: 1, fontWeight: '600' },
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    marginBottom: -space.md,
    marginTop: -space.xs,
  },
});

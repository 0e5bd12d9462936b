import { StyleSheet } from 'react-native';

import { colors, GUTTER, radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  area: { inset: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute' },
  notice: {
    ...surfaces.floating,
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: GUTTER,
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  sentence: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, GUTTER, radius, space, surfaces, TARGET } from '@/styles';

export const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
  centred: { alignItems: 'center' },
  place: { alignItems: 'center', flexDirection: 'row', gap: 3, maxWidth: '100%' },
  placeName: { flexShrink: 1 },
  authorize: {
    backgroundColor: colors.warning,
    borderRadius: 14,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    width: 116,
  },
  authorizeLabel: { fontWeight: '700' },
  menuArea: {
    ...surfaces.column,
    alignItems: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingTop: TARGET + space.xl,
    pointerEvents: 'box-none',
  },
  menu: {
    ...surfaces.floating,
    borderRadius: radius.row,
    minWidth: 200,
    paddingVertical: space.xs,
  },
  entry: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: 50,
    paddingHorizontal: space.lg,
  },
});

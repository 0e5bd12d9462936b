import { StyleSheet } from 'react-native';

import { colors, GUTTER, radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...surfaces.column,
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    flexShrink: 1,
  },
  tall: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
});

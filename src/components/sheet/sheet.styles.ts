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
    paddingBottom: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.lg,
    userSelect: 'none',
  },
  grabber: {
    backgroundColor: colors.divider,
    borderRadius: 2,
    height: 4,
    left: '50%',
    marginLeft: -18,
    position: 'absolute',
    top: 6,
    width: 36,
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

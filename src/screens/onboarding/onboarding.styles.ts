import { StyleSheet } from 'react-native';

import { colors, GUTTER, radius, space, surfaces, TARGET } from '@/styles';

export const styles = StyleSheet.create({
  screen: { ...surfaces.column, flex: 1 },
  top: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: GUTTER,
    marginTop: space.md,
    minHeight: TARGET,
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { backgroundColor: colors.outline, borderRadius: 4, height: 8, width: 8 },
  currentDot: { backgroundColor: colors.text, width: 24 },
  titles: { gap: space.sm },
  footer: { paddingBottom: space.lg, paddingHorizontal: GUTTER, paddingTop: space.sm },
  picture: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', minHeight: 110 },
  fan: { alignItems: 'center', justifyContent: 'center', position: 'absolute' },
  leaf: {
    alignItems: 'center',
    boxShadow: `0 10px 28px ${colors.backdrop}`,
    gap: space.md,
    paddingBottom: space.xl,
    position: 'absolute',
    width: 120,
  },
  leafTop: {
    alignSelf: 'stretch',
    backgroundColor: colors.shade,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    paddingVertical: space.md,
  },
  leftLeaf: {
    transform: [{ translateX: -102 }, { translateY: 14 }, { rotate: '-9deg' }, { scale: 0.8 }],
  },
  rightLeaf: {
    transform: [{ translateX: 102 }, { translateY: 14 }, { rotate: '9deg' }, { scale: 0.8 }],
  },
});

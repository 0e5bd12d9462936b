import { StyleSheet } from 'react-native';

import { colors, radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  today: { gap: space.lg },
  face: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.lg },
  ends: {
    alignItems: 'center',
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  weather: { gap: space.sm },
  figures: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  sky: { flex: 1 },
  temperatures: { alignItems: 'flex-end' },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  place: { alignItems: 'center', flexDirection: 'row', gap: space.xs, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  backHome: {
    alignItems: 'center',
    backgroundColor: colors.shade,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  vacant: {
    ...surfaces.vacant,
    alignItems: 'center',
    borderRadius: radius.hero,
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxxl,
  },
  plus: {
    ...surfaces.gradient,
    alignItems: 'center',
    borderRadius: 28,
    height: 56,
    justifyContent: 'center',
    marginBottom: space.md,
    width: 56,
  },
});

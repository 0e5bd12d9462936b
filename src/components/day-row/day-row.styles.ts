import { StyleSheet } from 'react-native';

import { colors, space } from '@/styles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 10 },
  date: {
    alignItems: 'center',
    borderRightColor: colors.veil,
    borderRightWidth: 1,
    justifyContent: 'center',
    width: 54,
  },
  body: { flex: 1, gap: 2, justifyContent: 'center', paddingLeft: space.md, paddingRight: 14 },
  headline: { alignItems: 'flex-start', flexDirection: 'row', gap: space.sm },
  marks: {
    alignItems: 'center',
    columnGap: 6,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
  },
  temperatures: { fontSize: 18 },
});

import { StyleSheet } from 'react-native';

import { colors, GUTTER, radius, space, surfaces } from '@/styles';

const ruled = { borderTopColor: colors.divider, borderTopWidth: 1 };

export const styles = StyleSheet.create({
  screen: { ...surfaces.column, flex: 1 },
  item: { paddingBottom: 10, paddingHorizontal: GUTTER },
  end: { gap: space.md, paddingBottom: space.sm, paddingHorizontal: GUTTER, paddingTop: space.md },
  dock: { ...ruled, paddingHorizontal: GUTTER, paddingVertical: space.md },
  toToday: ruled,
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  month: { borderRadius: radius.control, flexBasis: '30%', flexGrow: 1, justifyContent: 'center' },
  recordedMonth: { backgroundColor: colors.divider },
});

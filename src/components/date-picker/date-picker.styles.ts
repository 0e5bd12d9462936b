import { StyleSheet } from 'react-native';

import { colors, radius, space, TARGET } from '@/styles';

export const styles = StyleSheet.create({
  picker: { gap: space.sm },
  header: { alignItems: 'center', flexDirection: 'row' },
  month: { flex: 1 },
  // It reaches into the gutters, so that seven full targets fit on the narrowest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14, rowGap: 2 },
  column: { width: '14.285%' },
  day: { alignItems: 'center', borderRadius: radius.row, height: TARGET, justifyContent: 'center' },
  within: { backgroundColor: colors.divider },
  first: { borderBottomLeftRadius: radius.row, borderTopLeftRadius: radius.row },
  last: { borderBottomRightRadius: radius.row, borderTopRightRadius: radius.row },
  end: { backgroundColor: colors.cardTop },
});

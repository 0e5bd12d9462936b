import { StyleSheet } from 'react-native';

import { space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  gap: {
    ...surfaces.vacant,
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  add: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
});

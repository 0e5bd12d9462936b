import { StyleSheet } from 'react-native';

import { space } from '@/styles';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  save: { flex: 1 },
  numbers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  number: { width: '48%' },
});

import { StyleSheet } from 'react-native';

import { colors, radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  picker: { gap: space.sm },
  slots: { flexDirection: 'row', gap: space.sm },
  slot: { ...surfaces.vacant, alignItems: 'center', flex: 1, height: 56, justifyContent: 'center' },
  taken: { backgroundColor: colors.well, borderStyle: 'solid' },
  remove: { position: 'absolute', right: space.xs, top: space.xs },
  palette: {
    backgroundColor: colors.panel,
    borderRadius: radius.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
  },
  key: { alignItems: 'center', justifyContent: 'center', width: '16.66%' },
});

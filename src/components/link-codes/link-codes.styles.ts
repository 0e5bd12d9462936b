import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  code: {
    backgroundColor: colors.well,
    borderRadius: radius.row,
    letterSpacing: 2,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxl,
  },
});

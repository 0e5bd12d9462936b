import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  control: {
    borderColor: colors.cardTop,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  segment: { flex: 1, justifyContent: 'center', padding: space.xs },
  chosen: { backgroundColor: colors.cardTop },
});

import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  bars: { gap: space.sm },
  bar: { backgroundColor: colors.veil, borderRadius: radius.control },
});

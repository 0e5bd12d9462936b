import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  points: { gap: space.md },
  point: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  tile: { backgroundColor: colors.panel, borderRadius: radius.control, padding: 10 },
  sentence: { flex: 1 },
});

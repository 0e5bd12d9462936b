import { StyleSheet } from 'react-native';

import { colors, radius, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  card: surfaces.gradient,
  hero: { borderRadius: radius.hero, boxShadow: `0 10px 24px ${colors.glow}` },
  pill: { borderRadius: radius.pill, boxShadow: `0 6px 14px ${colors.glow}` },
  row: { borderRadius: radius.row, boxShadow: `0 2px 8px ${colors.glow}` },
});

import { StyleSheet } from 'react-native';

import { colors, GUTTER, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { backgroundColor: colors.ground, flex: 1, overflow: 'hidden' },
  launch: { ...surfaces.column, gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.md },
  launchTitle: { marginBottom: space.xl },
  trouble: { ...surfaces.column, flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});

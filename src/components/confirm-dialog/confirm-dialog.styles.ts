import { StyleSheet } from 'react-native';

import { GUTTER, radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  box: {
    ...surfaces.floating,
    borderRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 340,
    width: '100%',
  },
  content: { gap: space.sm, padding: space.xl },
  detail: { marginBottom: space.md },
});

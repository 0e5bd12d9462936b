import { StyleSheet } from 'react-native';

import { radius, space, surfaces } from '@/styles';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', gap: space.md },
  pill: {
    alignItems: 'center',
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    paddingVertical: space.md,
  },
  vacant: { ...surfaces.vacant, borderRadius: radius.pill },
});

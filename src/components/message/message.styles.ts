import { StyleSheet } from 'react-native';

import { colors, space } from '@/styles';

export const styles = StyleSheet.create({
  message: { gap: space.sm, padding: space.lg },
  emblem: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderRadius: 28,
    height: 56,
    justifyContent: 'center',
    marginBottom: space.xs,
    width: 56,
  },
  next: { marginTop: space.md },
});

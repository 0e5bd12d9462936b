import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/styles';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.shade,
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  bright: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { colors, radius, TARGET, typography } from '@/styles';

export const styles = StyleSheet.create({
  button: { borderRadius: radius.row },
  content: { minHeight: 50 },
  label: { ...typography.strong, flexShrink: 1, letterSpacing: 0 },
  square: { alignItems: 'center', height: TARGET, justifyContent: 'center', width: TARGET },
  outlined: { borderColor: colors.cardTop, borderRadius: 14, borderWidth: 2 },
  filled: { backgroundColor: colors.panel, borderRadius: TARGET / 2 },
});

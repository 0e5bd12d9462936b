import { StyleSheet } from 'react-native';

import { TARGET } from '@/styles';

export const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

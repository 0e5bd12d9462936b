import { StyleSheet } from 'react-native';

import { typography } from '@/styles';

export const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});

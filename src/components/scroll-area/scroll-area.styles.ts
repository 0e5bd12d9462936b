import { StyleSheet } from 'react-native';

import { GUTTER, space } from '@/styles';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xxl, padding: GUTTER },
});

import { StyleSheet } from 'react-native';

import { radius, space } from '@/styles';

export const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.control },
  line: { height: 50 },
  lines: { maxHeight: 200 },
  linesContent: { maxHeight: 200, minHeight: 120, paddingBottom: space.md, paddingTop: space.md },
});

import { StyleSheet } from 'react-native';

import { GRID } from './icon-shapes';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  grid: { height: GRID, width: GRID },
});

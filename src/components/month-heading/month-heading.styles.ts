import { StyleSheet } from 'react-native';

import { space } from '@/styles';

export const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 6,
    paddingTop: space.md,
  },
});

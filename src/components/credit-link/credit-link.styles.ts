import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});

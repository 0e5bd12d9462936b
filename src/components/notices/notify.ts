import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: 'success' | 'error', sentence: string, visibilityTime: number): void {
  Toast.show({ type, text1: sentence, visibilityTime });
  AccessibilityInfo.announceForAccessibility(sentence);
}

export const notify = {
  done: (sentence: string): void => show('success', sentence, 2_500),
  problem: (sentence: string): void => show('error', sentence, 6_000),
};

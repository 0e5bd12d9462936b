import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const NOTICE_MS = 2_000;
const READING_MS_PER_LETTER = 50;

function show(type: 'success' | 'error', sentence: string): void {
  const visibilityTime = NOTICE_MS + sentence.length * READING_MS_PER_LETTER;
  Toast.show({ type, text1: sentence, visibilityTime });
  AccessibilityInfo.announceForAccessibility(sentence);
}

export const notify = {
  done: (sentence: string): void => show('success', sentence),
  problem: (sentence: string): void => show('error', sentence),
};

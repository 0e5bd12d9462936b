import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak a sentence as it appears, which the alert role does only on the web. */
export function useAnnouncement(sentence: string | null | undefined): void {
  useEffect(() => {
    if (sentence) AccessibilityInfo.announceForAccessibility(sentence);
  }, [sentence]);
}

import { AccessibilityInfo } from 'react-native';

import { useLoaded } from './use-loaded';

const askSystem = (): Promise<boolean> => AccessibilityInfo.isReduceMotionEnabled();

export function useReducedMotion(): boolean {
  const answer = useLoaded(askSystem);
  return answer.status === 'ready' && answer.value;
}

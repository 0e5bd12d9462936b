import Constants from 'expo-constants';

/** Opens today's Day Sheet in this variant of the app. */
export function todayLink(): string {
  return `${Constants.expoConfig?.scheme}://day/today`;
}

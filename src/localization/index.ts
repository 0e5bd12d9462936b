import { calendar } from './en/calendar';
import { common } from './en/common';
import { dayList } from './en/day-list';
import { daySheet } from './en/day-sheet';
import { devices } from './en/devices';
import { onboarding } from './en/onboarding';
import { places } from './en/places';
import { settings } from './en/settings';
import { subscription } from './en/subscription';

export * from './en/dates';

/** Every word on a screen, apart from the weather itself and the sentences that failures carry. */
export const text = {
  calendar,
  common,
  dayList,
  daySheet,
  devices,
  onboarding,
  places,
  settings,
  subscription,
};

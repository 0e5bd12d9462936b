import type * as ExpoCalendar from 'expo-calendar';

import type { Clock } from '@/services/clock';

export type CalendarPlatform = 'ios' | 'android';

/** The part of expo-calendar that the adapter calls. */
export type CalendarModule = Pick<
  typeof ExpoCalendar,
  | 'getCalendarPermissions'
  | 'requestCalendarPermissions'
  | 'getCalendars'
  | 'createCalendar'
  | 'getSourcesSync'
  | 'ExpoCalendarEvent'
  | 'AlarmMethod'
  | 'AttendeeType'
  | 'Availability'
  | 'CalendarAccessLevel'
  | 'EntityTypes'
>;

/** The phone that the adapter runs on. */
export interface CalendarDevice {
  module: CalendarModule;
  platform: CalendarPlatform;
  clock: Clock;
}

import { createCalendarWorld } from '../calendar';
import type { SavedWorld } from '../calendar';
import { deviceClock } from './clock';
import { loadState, stateSaver } from './saved-state';
import { switches } from './switches';
import { prompt } from './system-prompts';

export const calendarPlatform = switches.get().profile;

export const world = createCalendarWorld(loadState<SavedWorld>('calendar'));
export const phone = world.addPhone({
  name: calendarPlatform,
  profile: calendarPlatform,
  clock: deviceClock,
});

const save = stateSaver('calendar', world.toJSON);
world.subscribe(save);
// Reading deals out Android's ids, which must outlast a reload.
phone.intercept({ after: save });

phone.answerDialog(() =>
  prompt(
    'Allow “Skykept” to access your calendar?',
    'This is the preview’s simulated calendar. Your own is not touched.',
    { "Don't Allow": 'deny', Allow: 'allow' } as const,
  ),
);

export const {
  getCalendarPermissions,
  requestCalendarPermissions,
  getCalendars,
  createCalendar,
  getSourcesSync,
  ExpoCalendarEvent,
  AlarmMethod,
  AttendeeType,
  Availability,
  CalendarAccessLevel,
  EntityTypes,
} = phone.module;

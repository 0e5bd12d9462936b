export const onboarding = {
  step: (step: number, steps: number): string => `Step ${step} of ${steps}`,
  welcomeTitle: 'Keep the weather\nof every day',
  welcomePoints: {
    calendar: 'One all-day event a day, in your own calendar.',
    refresh: 'Days are filled in whenever you open Skykept, missed ones too.',
    pin: 'You choose the place. Your phone’s location is never used.',
  },
  allow: 'Allow calendar access',
  calendarTitle: 'Choose a calendar',
  calendarDetail: 'Your weather goes here. A calendar of its own is easy to show and hide.',
  withoutCalendar: 'Choose later',
  placeTitle: 'Where are you most days?',
  placeDetail: 'This is your default location. On a trip, any day can have a place of its own.',
};

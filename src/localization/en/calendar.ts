import { count } from './counts';

export const calendar = {
  title: 'Calendar',
  authorize: 'Authorize Calendar Access',
  noAccessTitle: 'No calendar access',
  noAccessDetail: 'Days are kept in Skykept, and written to your calendar once you allow it.',
  blockedTitle: 'Allow access in Settings',
  blockedDetail:
    'Your phone will not ask again. Open its Settings and give Skykept full access to your calendars.',
  openSettings: 'Open Settings',
  choose: 'Choose a calendar',
  noneTitle: 'No calendar chosen',
  noneDetail: 'Your days will be written to the one you choose.',
  goneTitle: 'Your calendar was deleted',
  goneDetail: 'Your days are safe. Choose another, and they are written again.',
  troubleTitle: 'Your calendar is not up to date',
  create: 'Create “Weather”',
  createDetail: 'A new calendar just for Skykept',
  noneWritable: 'This phone has no calendar that Skykept can write to yet.',
  hidden: 'Hidden in your calendar app',
  phoneOnly: 'Stays on this phone',
  createdOnPhone: '“Weather” stays on this phone',
  moveTitle: (title: string): string => `Move your log to “${title}”?`,
  moveDetail: (title: string): string =>
    `Skykept’s events leave “${title}”. Your other events stay as they are.`,
  move: 'Move events',
  foundTitle: 'Weather log found',
  foundDetail: (title: string, days: number): string =>
    `“${title}” already holds ${count(days, 'day')} from Skykept. Notes and corrections come back too.`,
  foundUnit: 'These temperatures are in',
  foundKeep: 'Use this calendar',
  foundLinkDetail:
    'Still using Skykept on another device? Link the two, so that they keep one log.',
  foundLink: 'Use it and link devices',
};

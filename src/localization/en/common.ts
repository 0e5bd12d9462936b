import { count, number } from './counts';

export const common = {
  appName: 'Skykept',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  notNow: 'Not now',
  retry: 'Try again',
  today: 'Today',
  yesterday: 'Yesterday',
  unexpected: 'That did not work. Please try again.',
  crashTitle: 'Something went wrong',
  crashDetail: 'Your saved days are safe. Try again, and restart Skykept if this comes back.',
  startTitle: 'Skykept could not open',
  unknownLinkTitle: 'Nothing here',
  unknownLinkDetail: 'This link does not lead to a day.',
  toList: 'Show my days',
  jobs: {
    fetching: 'Getting the weather',
    moving: 'Moving days',
    writing: 'Writing to your calendar',
    readingBack: 'Reading your calendar',
    changingCalendar: 'Moving events',
    syncing: 'Syncing',
  },
  progress: (done: number, total: number | null): string =>
    total === null ? count(done, 'day') : `${number(done)} of ${count(total, 'day')}`,
  links: {
    weather: { label: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    places: { label: 'Place data from GeoNames', url: 'https://www.geonames.org/' },
    licence: { label: 'CC BY 4.0 licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
  },
};

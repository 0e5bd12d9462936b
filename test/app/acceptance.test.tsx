import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { app, day, PLACES } from './support/app';
import { breezy, firstHours, showery } from './support/weather-scripts';

async function typeTemperatures(high, low) {
  await app.openDay(day(0));
  await app.tap('Custom', 'radio');
  app.type('High (°C)', high);
  app.type('Low (°C)', low);
  await app.tap('Save');
}

test('a fresh install shows today, and puts one all-day event in the chosen calendar', async () => {
  await app.open();
  await app.tap('Allow calendar access');
  await app.tap('Weather', 'radio');
  await app.search('Lisbon');
  await app.tap('Start 14-day free trial');

  expect(app.row(day(0))).toHaveAccessibleName(
    /^Today, Wednesday 10 March 2027, in Lisbon: .*High/,
  );
  expect(app.event(day(0))).toMatchObject({ allDay: true, firstDay: day(0), lastDay: day(0) });
  expect(app.event(day(0)).title).toMatch(/^\p{Extended_Pictographic}.* -?\d+°\/-?\d+°$/u);
});

test('denied access leaves an Authorize button that asks again', async () => {
  const { calendar, opened } = app.phone;
  const request = jest.spyOn(calendar.module, 'requestCalendarPermissions');
  calendar.answerDialog('deny');
  await app.open();
  await app.tap('Allow calendar access');
  await app.tap('Continue');
  await app.search('Lisbon');
  await app.tap('Start 14-day free trial');
  expect(screen.getByText('No calendar access')).toBeOnTheScreen();

  await app.tap('Authorize Calendar Access');
  expect(request).toHaveBeenCalledTimes(2);
  expect(calendar.dialogsShown()).toBe(Platform.OS === 'ios' ? 1 : 2);
  await app.tap('Open Settings');
  expect(opened).toEqual(['system settings']);
});

test('rain is in the note until precipitation is turned off', async () => {
  app.weather.script({}, showery);
  await app.openAfter(0);
  expect(app.event(day(0)).notes).toContain('Rain 70%, 5 mm');

  await app.menu('Settings');
  await app.tap('Include precipitation', 'switch');
  await app.tap('Close');
  await app.pullToRefresh();
  expect(app.event(day(0)).notes).not.toMatch(/70%|5 mm/);
});

test('only a breezy day has a gust line', async () => {
  app.weather.script({ date: day(0) }, breezy(50));
  app.weather.script({ date: day(1) }, breezy(20));
  await app.openAfter(1);

  expect(app.event(day(0)).notes).toContain('Gusts 50 km/h');
  expect(app.event(day(1)).notes).not.toContain('Gusts');
});

test('a high below the low is refused, and nothing is saved', async () => {
  await app.openAfter(0);
  const stored = () => [app.phone.versions(), app.world.events()];
  const before = stored();
  await typeTemperatures('10', '12');

  expect(screen.getByText('The high must be at least the low.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Low (°C)')).toHaveDisplayValue('12');
  expect(stored()).toEqual(before);
});

test('custom values survive a pull to refresh', async () => {
  await app.openAfter(1);
  await typeTemperatures('31', '13');
  app.weather.script({}, { each: { tempC: 7 } });
  app.passMinutes(30);
  await app.pullToRefresh();

  expect(app.event(day(1)).title).toContain('7°/7°');
  expect(app.event(day(0)).title).toContain('31°/13°');
  expect(app.row(day(0))).toHaveTextContent(/Custom.*31°\/13°/);
});

test('a day moved to Oslo names it in its title and its badge', async () => {
  app.weather.script({ place: PLACES.oslo }, { each: { tempC: -3 } });
  await app.openAfter(1);
  await app.openDay(day(0));
  await app.tap('Search new…');
  await app.search('Oslo');
  await app.tap('Show location in event', 'switch');
  await app.tap('Save');

  expect(app.event(day(0)).title).toMatch(/-3°\/-3° · Oslo$/);
  expect(within(app.row(day(0))).getByText('Oslo')).toBeOnTheScreen();
});

test('after midnight, the new day takes the place of an all-day event', async () => {
  await app.openAfter(0, '/settings');
  await app.tap('All-day event', 'radio');
  await app.tap('Close');
  app.world.addEvent({ calendar: 'personal', location: 'Rome', firstDay: day(1) });
  app.passMinutes(12 * 60);
  await app.pullToRefresh();

  expect(app.row(day(1))).toHaveAccessibleName(/^Today, .*, in Rome:/);
  await app.openDay(day(1));
  expect(
    screen.getByText(/^Rome, .*Italy\. Taken from an event in your calendar\.$/),
  ).toBeOnTheScreen();
});

test('a day with ten hours of data is told from those hours', async () => {
  app.weather.script({ date: day(1) }, firstHours(10));
  await app.openAfter(1, '/day/today');

  expect(screen.getByText('Based on the 10 hours of data available.')).toBeOnTheScreen();
  expect((await app.phone.day(day(1))).weather.hoursAvailable).toBe(10);
  expect(app.event(day(1)).title).toMatch(/ 9°\/0°$/);
});

test('after the trial, Refresh opens the Paywall and the rows stay', async () => {
  await app.openAfter(0);
  app.passDays(15);
  await app.open();
  await app.menu('Refresh');
  expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();

  await app.tap('Close');
  expect(app.row(day(0))).toBeOnTheScreen();
  expect(app.phone.dates()).toEqual([day(0)]);
});

test('opened offline, it shows saved days and a banner, and cannot refresh', async () => {
  await app.openAfter(0);
  app.phone.online = false;
  await app.open();
  const refresh = jest.spyOn(app.phone.logbook, 'refresh');
  expect(screen.getByText('Offline — showing saved days')).toBeOnTheScreen();
  expect(app.row(day(0))).toHaveTextContent(/°/);

  await app.pullToRefresh();
  await app.menu('Refresh');
  expect(screen.getByRole('menuitem', { name: 'Refresh' })).toBeDisabled();
  expect(refresh).not.toHaveBeenCalled();
});

test('deleting a day removes its event and its row', async () => {
  await app.openAfter(2);
  await app.openDay(day(1));
  await app.tap('Delete');
  await app.pullToRefresh();

  expect([0, 1, 2].map((offset) => app.row(day(offset)) !== null)).toEqual([true, false, true]);
  expect(app.world.events().map(({ firstDay }) => firstDay)).toEqual([day(0), day(2)]);
});

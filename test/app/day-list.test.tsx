import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as spoken from '@/components/day-row/spoken-day';

import { app, day } from './support/app';
import { showery } from './support/weather-scripts';

const mountedRows = () => screen.getAllByTestId(/^day-/, { includeHiddenElements: true });

test('a row is one sentence to a screen reader, with no emoji or signs', async () => {
  app.weather.script({}, { ...showery, each: { tempC: -2, gustKph: 10 } });
  await app.openAfter(1);
  await app.after(() => app.phone.edit(day(0), { userNote: 'Wet feet' }));

  expect(app.row(day(0))).toHaveAccessibleName(
    /^Wednesday 10 March 2027: [\w ,]+\. High minus 2 degrees, low minus 2 degrees\. Rain 70 percent chance, 5 millimetres\. Has a note\.$/,
  );
});

test('saving a day redraws that row alone', async () => {
  await app.openAfter(6);
  expect(mountedRows()).toHaveLength(7);
  const drawn = jest.spyOn(spoken, 'spokenDay');

  await app.openDay(day(3));
  app.type('Note', 'Picnic');
  await app.tap('Save');

  expect(new Set(drawn.mock.calls.map(([record]) => record.date))).toEqual(new Set([day(3)]));
  drawn.mockRestore();
});

test('a long gap is filled in parts, and loading it all mounts no more rows', async () => {
  await app.openAfter(130);
  expect(screen.getByText('70 days still to fill')).toBeOnTheScreen();
  await app.tap('Fill more');
  await app.tap('Fill more');
  expect(screen.queryByText(/still to fill/)).toBeNull();

  await app.open();
  const mountedAtFirst = mountedRows().length;
  while (screen.queryByText('Load earlier')) await app.tap('Load earlier');

  expect(app.phone.dates()).toHaveLength(131);
  expect(screen.getByText('Your log begins on 10 March 2027.')).toBeOnTheScreen();
  expect(mountedAtFirst).toBeLessThan(25);
  expect(mountedRows().length).toBeLessThan(25);
});

test('a return to the foreground notices that access was taken away', async () => {
  await app.openAfter(0);
  app.phone.calendar.setPermission('denied');
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await app.after(() => onChange('active'));

  expect(screen.getByRole('button', { name: 'Authorize Calendar Access' })).toBeOnTheScreen();
});

test('a fault while drawing is caught, and trying again brings the list back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(spoken, 'spokenDay').mockImplementation(() => {
    throw new TypeError('undefined is not a function');
  });
  await app.openAfter(0);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();

  broken.mockRestore();
  logged.mockRestore();
  await app.tap('Try again');
  expect(app.row(day(0))).toBeOnTheScreen();
});

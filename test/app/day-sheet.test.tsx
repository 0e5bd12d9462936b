import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { app, day, gate, PLACES } from './support/app';

async function typeNote(note) {
  await app.openAfter(0, '/day/today');
  app.type('Note', note);
}

test('the back button closes the search, then asks before it drops what was typed', async () => {
  await typeNote('Half a thought');
  await app.tap('Search new…');
  await app.pressBack();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await app.pressBack();
  await app.tap('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await app.pressBack();
  await app.tap('Discard');
  expect(app.row(day(0))).not.toHaveTextContent(/Note/);
});

test('a note begun before midnight is saved to the day it was begun on', async () => {
  await typeNote('Late night');
  app.passDays(1);
  await app.after(() => app.phone.logbook.checkDate());
  await app.tap('Save');

  expect(app.event(day(0)).notes).toContain('Late night');
  expect(app.event(day(1)).notes).not.toContain('Late night');
});

test('a note that arrives while another is typed is kept beside it', async () => {
  await typeNote('From this phone');
  await app.after(() => app.phone.edit(day(0), { userNote: 'From elsewhere' }));
  await app.tap('Save');

  expect(app.event(day(0)).notes).toContain('From this phone');
  expect(app.event(day(0)).notes).toContain('From elsewhere');
});

test('a note outlasts the deletion of its day behind the sheet', async () => {
  await typeNote('Worth keeping');
  await app.after(() => app.phone.logbook.days.remove(day(0)));
  await app.tap('Save');

  expect(app.event(day(0)).notes).toContain('Worth keeping');
});

test('typed values keep their unit when the setting changes behind the sheet', async () => {
  await app.openAfter(0, '/day/today');
  await app.tap('Custom', 'radio');
  app.type('High (°C)', '40');
  await app.after(() => app.phone.logbook.settings.change({ tempUnit: 'F' }));
  await app.tap('Save');

  expect(app.event(day(0)).title).toContain('104°/');
});

test('temperatures get a keypad with a minus, and amounts one with a decimal point', async () => {
  await app.openAfter(0, '/day/today');
  await app.tap('Custom', 'radio');

  const signed = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Low (°C)')).toHaveProp('keyboardType', signed);
  expect(screen.getByLabelText('Amount (mm)')).toHaveProp('keyboardType', 'decimal-pad');
});

test('a move that fails after its sheet was closed is still reported', async () => {
  const reply = gate();
  app.weather.script({ place: PLACES.oslo }, { fail: 502, delay: reply.opened });
  await typeNote('Flying north');
  await app.tap('Search new…');
  await app.search('Oslo');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await app.after(reply.open);

  expect(screen.getByText(/The day keeps its place and weather/)).toBeOnTheScreen();
  expect(app.row(day(0))).toHaveAccessibleName(/in Lisbon: .* Has a note\.$/);
});

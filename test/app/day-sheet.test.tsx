import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';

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

test('deleting asks first when words were typed into the event in a calendar app', async () => {
  await app.openAfter(0, '/day/today');
  const { key, notes } = app.event(day(0));
  app.world.editEvent(key, { notes: `Saw a heron\n${notes}` });
  await app.tap('Delete');
  expect(app.event(day(0)).notes).toContain('Saw a heron');

  await app.tap('Delete day');
  expect(app.eventsFor(day(0))).toEqual([]);
});

test('the note is scrolled into view when its keyboard shrinks the sheet', async () => {
  await app.openAfter(0, '/day/today');
  const note = screen.getByLabelText('Note');
  const body = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  body.instance.scrollToEnd.mockClear();

  body.props.onLayout();
  expect(body.instance.scrollToEnd).not.toHaveBeenCalled();
  await app.after(() => fireEvent(note, 'focus'));
  body.props.onLayout();
  expect(body.instance.scrollToEnd).toHaveBeenCalled();
});

test('a screen reader is told why a save failed', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  app.weather.script({ place: PLACES.oslo }, { fail: 502 });
  await app.openAfter(0, '/day/today');
  await app.tap('Search new…');
  await app.search('Oslo');
  await app.tap('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('The day keeps its place and weather'),
  );
});

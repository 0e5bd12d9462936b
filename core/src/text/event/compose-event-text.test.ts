import { IMPERIAL, METRIC, eventWith } from '@test/support/event-text';

import { findMarker } from '..';

test('the notes hold the description, rain, gusts, sample line, note and marker, in that order', () => {
  const day = {
    showLocation: true,
    userNote: 'Picnic\r\n\r\nwith Ana\n',
    weather: { sample: true },
  };
  expect(eventWith(day)).toEqual({
    title: '☀️🌧️ 24°/15° · Oslo',
    notes:
      'Sunny, then rain in the evening\nRain 70%, 5 mm\nGusts 45 km/h\nSample weather\n' +
      '\nPicnic\n\nwith Ana\n[wx:2027-01-07]',
  });
});

test('the title names a place only when there is one to show', () => {
  expect(eventWith().title).toBe('☀️🌧️ 24°/15°');
  expect(eventWith({ showLocation: true, placeName: null }).title).toBe('☀️🌧️ 24°/15°');
});

test.each([
  [IMPERIAL, '76°/60°', ['Rain 70%, 0.2 in', 'Gusts 28 mph']],
  [{ tempUnit: 'F' }, '76°/60°', ['Rain 70%, 5 mm', 'Gusts 45 km/h']],
  [{ precipUnit: 'in' }, '24°/15°', ['Rain 70%, 0.2 in', 'Gusts 28 mph']],
  [{ includePrecip: false }, '24°/15°', ['Gusts 45 km/h']],
  [{ includeWind: false }, '24°/15°', ['Rain 70%, 5 mm']],
])('the settings %j shape the text', (prefs, temperatures, details) => {
  const { title, notes } = eventWith({}, { ...METRIC, ...prefs });
  expect(title).toBe(`☀️🌧️ ${temperatures}`);
  expect(notes.split('\n').slice(1, -1)).toEqual(details);
});

test('marker-like text that a user typed claims no date', () => {
  const typed = '[wx:2020-05-05]';
  const day = { showLocation: true, placeName: typed, userNote: typed };
  const { title, notes } = eventWith({ ...day, weather: { description: typed } });
  expect(`${title}${notes}`.match(/.wx:2020-05-05./g)).toEqual(Array(3).fill('(wx:2020-05-05)'));
  expect(findMarker(notes)).toBe('2027-01-07');
  expect(findMarker(notes.replace('[wx:2027-01-07]', ''))).toBeNull();
});

import { eventWith, weatherWith } from '@test/support/event-text';

import { guessTempUnit, readEventText } from '..';

const read = (title, notes = 'Sunny\n[wx:2027-01-07]', unit = 'C') =>
  readEventText({ title, notes }, unit);

test('an event reads back as what it shows', () => {
  const text = eventWith({ showLocation: true, userNote: 'Picnic\n\n\n  with Ana' });
  expect(readEventText(text, 'C')).toEqual({
    weather: weatherWith({ highC: 24, lowC: 15, gustKph: 45, hoursAvailable: 0 }),
    placeName: 'Oslo',
    note: 'Picnic\n\n\n  with Ana',
  });
});

test('a note stays a note when it looks like our lines, or has nothing above it', () => {
  const weather = { description: '', precipProb: null, precipMm: null, gustKph: null };
  const userNote = 'Sunny\nRain 50%\nSample weather';
  expect(readEventText(eventWith({ weather, userNote }), 'C')).toMatchObject({
    weather: { ...weather, sample: false },
    note: userNote,
  });
});

test('text added anywhere lands in the note, in order', () => {
  const notes =
    'Above\nSunny\nBetween\nRain 30%\nRain 90%\n\nOld note\n[wx:2027-01-07] Beside\n\nBelow';
  expect(read('Birthday - ☀️ 24°/15° party · Oslo', notes)).toMatchObject({
    weather: { description: 'Sunny', precipProb: 30 },
    placeName: 'Oslo',
    note: 'Birthday party\nAbove\nBetween\nRain 90%\n\nOld note\nBeside\n\nBelow',
  });
});

test('a title corrected by hand is read with its own spacing and minus sign', () => {
  expect(read('❄☀ −2° / −11°').weather).toMatchObject({
    emojis: ['❄️', '☀️'],
    highC: -2,
    lowC: -11,
  });
});

test.each([
  'Beach day',
  '24°/15°',
  '☀️ 10°/12°',
  '☀️ 75°/60°',
  '☀️ 5°/-91°',
  '☀️☁️☀️☁️☀️☁️ 24°/15°',
])('the title %j gives no weather, and all the text is kept', (title) => {
  expect(read(title)).toEqual({ weather: null, placeName: null, note: `${title}\nSunny` });
});

test('limits are tested after conversion', () => {
  expect(read('☀️ 140°/-130°', '', 'F').weather).toMatchObject({ highC: 60, lowC: -90 });
});

test.each(['Rain 120%', 'Rain 5%', 'Rain 70%, 5 mm and hail', 'Gusts 5 km/h'])(
  'the line %j is not one we write, so it joins the note',
  (line) => {
    expect(read('☀️ 24°/15°', `Sunny\n${line}\n[wx:2027-01-07]`)).toMatchObject({
      weather: { precipProb: null, precipMm: null, gustKph: null },
      note: line,
    });
  },
);

test('a description or place name past its limit joins the note', () => {
  const [place, description] = ['p', 'd'].map((letter) => letter.repeat(201));
  expect(read(`☀️ 24°/15° · ${place}`, `${description}\n[wx:2027-01-07]`)).toMatchObject({
    weather: { description: '' },
    placeName: null,
    note: `${place}\n${description}`,
  });
});

describe('guessTempUnit', () => {
  const mild = (count) => Array(count).fill('☀️ 24°/15°');

  test.each([
    ['numbers too high for Celsius decide', ['☀️ 75°/60°', '❄️ 30°/21°'], 'C', 'F'],
    ['so does a low', ['☁️ 48°/41° · Leeds'], 'C', 'F'],
    ['a few days that fit both do not', mild(30), 'F', 'F'],
    ['nor does one slip of the finger', [...mild(30), '☀️ 244°/15°'], 'C', 'C'],
    ['most of a year with no warm day in Fahrenheit does', mild(300), 'F', 'C'],
    ['other titles do not count', ['Bake at 180°/160°'], 'C', 'C'],
  ])('%s', (_name, titles, fallback, unit) => {
    expect(guessTempUnit(titles, fallback)).toBe(unit);
  });
});

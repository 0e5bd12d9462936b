import fc from 'fast-check';

import { NOTE_FORMS, eventWith } from '@test/support/event-text';
import { anyHours } from '@test/support/weather-hours';

import { findMarker, foreignLines, readEventText, sameEventText } from '..';
import { EMOJI_PALETTE, summarizeDay } from '../../summary';

const SETTINGS = { seed: 7, numRuns: 500 };

const AWKWARD = [
  ...['\n', '\n\n', '\r\n', ' ', '\u200b', ' · ', '☀️ 24°/15°', 'Tromsø', '"', '.'],
  ...['<3', 'a < b', '<b>', '</b>', '<br>', '</p>', '</html>', '<!--', '-->', '&amp;', '&'],
  ...['[wx:2020-05-05]', '&#91;wx:2020-05-05]', '[wx:', ']'],
  ...['Sunny', 'Rain 50%', 'Gusts 40 km/h', 'Sample weather'],
];
const typed = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 4 })), {
    maxLength: 6,
  })
  .map((pieces) => pieces.join(''));
const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

const anyPrefs = fc.record({
  tempUnit: fc.constantFrom('C', 'F'),
  precipUnit: fc.constantFrom('mm', 'in'),
  includePrecip: fc.boolean(),
  includeWind: fc.boolean(),
});

const anyDay = fc.record({
  showLocation: fc.boolean(),
  placeName: fc.option(typed),
  userNote: typed,
  weather: fc
    .record({
      emojis: fc.array(fc.constantFrom(...EMOJI_PALETTE.map(({ emoji }) => emoji)), {
        minLength: 1,
        maxLength: 4,
      }),
      highC: between(-90, 60),
      lowC: between(-90, 60),
      precipProb: fc.option(between(0, 100)),
      precipMm: fc.option(fc.oneof(between(0, 1), between(0, 400))),
      gustKph: fc.option(between(0, 200)),
      description: typed,
      allSnow: fc.boolean(),
      sample: fc.boolean(),
    })
    .filter(({ highC, lowC }) => highC >= lowC),
});

const composeAgain = (text, prefs) => {
  const { weather, placeName, note } = readEventText(text, prefs.tempUnit);
  expect(weather).not.toBeNull();
  return eventWith({ weather, placeName, showLocation: true, userNote: note }, prefs);
};

test('whatever we wrote composes to the same text once read back', () => {
  fc.assert(
    fc.property(anyDay, anyPrefs, (day, prefs) => {
      const ours = eventWith(day, prefs);
      expect(composeAgain(ours, prefs)).toEqual(ours);
    }),
    { ...SETTINGS, numRuns: 3000 },
  );
});

test.each(NOTE_FORMS)(
  'notes handed back %s are still ours, and lose nothing',
  (_name, handBack) => {
    // HTML has no runs of spaces.
    const spaced = ({ notes }) => notes.replace(/[^\S\n]+/g, ' ').replace(/ ?\n ?/g, '\n');
    fc.assert(
      fc.property(anyDay, anyPrefs, (day, prefs) => {
        const ours = eventWith(day, prefs);
        const found = { ...ours, notes: handBack(ours.notes) };
        const record = {
          lines: [day.weather.description, day.userNote],
          placeNames: [day.placeName ?? ''],
        };
        expect(findMarker(found.notes)).toBe('2027-01-07');
        expect(sameEventText(found, ours)).toBe(true);
        expect(foreignLines(found, record)).toEqual([]);
        expect(spaced(composeAgain(found, prefs))).toBe(spaced(ours));
      }),
      SETTINGS,
    );
  },
);

test('a forecast day, even from another phone, has no foreign line, "NaN" or "-0°"', () => {
  fc.assert(
    fc.property(anyHours, anyPrefs, (hours, prefs) => {
      const text = eventWith({ weather: summarizeDay(hours) }, prefs);
      expect(foreignLines(text, { lines: [], placeNames: [] })).toEqual([]);
      expect(text.title + text.notes).not.toMatch(/NaN|-0°|undefined|null|Infinity/);
    }),
    SETTINGS,
  );
});

import { IMPERIAL, METRIC, weatherWith } from '@test/support/event-text';

import { noteError, parseCustomFields, toCustomFields, weatherErrors } from '..';

const segments = [{ part: 'morning', emoji: '☀️', tempC: 18, precipMm: 0 }];
const stored = weatherWith({ precipMm: 5.04, segments });

const edit = (fields, units = METRIC, original = stored) =>
  parseCustomFields({ ...toCustomFields(original, units), ...fields }, original, units);

test("the form shows a day in the user's units; a zero is not a blank", () => {
  expect(toCustomFields({ ...stored, precipProb: 0, gustKph: null }, IMPERIAL)).toEqual({
    emojis: ['☀️', '🌧️'],
    high: '76',
    low: '60',
    precipProb: '0',
    precipAmount: '0.2',
    gust: '',
    description: stored.description,
  });
});

test.each([METRIC, IMPERIAL])('untouched fields keep their stored values exactly', (units) => {
  const trace = { ...stored, precipMm: 0.02 };
  expect(edit({}, units, trace)).toEqual({ weather: trace });
  expect(edit({ description: ' Hail,\n briefly ' }, units)).toEqual({
    weather: { ...stored, description: 'Hail, briefly' },
  });
});

test.each([
  ['low', '3,5', { lowC: 3.5 }],
  ['low', ' − 3.5 ', { lowC: -3.5 }],
  ['low', '–3 °c', { lowC: -3 }],
  ['low', '-0', { lowC: 0 }],
  ['low', '+4º', { lowC: 4 }],
  ['low', '50 ℉', { lowC: 10 }],
  ['low', '１２', { lowC: 12 }],
  ['low', '١٢٫٥', { lowC: 12.5 }],
  ['low', '১০.৯', { lowC: 10.9 }],
  ['precipProb', '45 %', { precipProb: 45 }],
  ['precipProb', '', { precipProb: null }],
  ['precipAmount', '0', { precipMm: 0 }],
  ['precipAmount', ',5', { precipMm: 0.5 }],
  ['precipAmount', '0,125', { precipMm: 0.125 }],
  ['precipAmount', '1 000', { precipMm: 1000 }],
  ['precipAmount', '2 In.', { precipMm: 50.8 }],
  ['precipAmount', '1.5cm', { precipMm: 15 }],
  ['precipAmount', '<0,1', { precipMm: 0.05 }],
  ['gust', '60 KPH', { gustKph: 60 }],
  ['gust', '10 m/s', { gustKph: 36 }],
])('%s typed as %j is %j', (field, text, values) => {
  expect(edit({ [field]: text }).weather).toMatchObject(values);
});

test("a number with no unit is in the user's", () => {
  expect(edit({ high: '86', precipAmount: '1', gust: '50' }, IMPERIAL).weather).toMatchObject({
    highC: 30,
    precipMm: 25.4,
    gustKph: 80.4672,
  });
});

test.each([
  ['precipAmount', '1,000', 'The comma in “1,000” could mean 1000 or 1. Type one of those.'],
  ['precipAmount', '1.000,5', '“1.000,5” has more than one comma or point.'],
  ['precipAmount', '1 5', '“1 5” has a space between its digits. Enter one number.'],
  ['precipAmount', '5 mph', '“mph” is not a unit for this. Use mm.'],
  ['precipAmount', '-1', 'Enter an amount of 0 or more.'],
  ['precipAmount', '9'.repeat(30), 'That number is too large.'],
  ['high', '300 K', '“k” is not a unit for this. Use °C.'],
  ['high', '20-25', 'Enter a number, such as 12 or 4.5.'],
  ['high', '2e1', 'Enter a number, such as 12 or 4.5.'],
  ['high', 'warm', 'Enter a number, such as 12 or 4.5.'],
  ['high', ' ', 'Enter the high.'],
  ['high', '60.1', 'Enter a temperature between -90 and 60 °C.'],
  ['high', '10', 'The high must be at least the low.'],
  ['precipProb', '101', 'Enter a chance between 0 and 100%.'],
  ['gust', '-5', 'Enter a speed of 0 or more.'],
  ['emojis', [], 'Pick 1 to 4 emoji.'],
  ['emojis', Array(5).fill('☀️'), 'Pick 1 to 4 emoji.'],
  ['description', 'a'.repeat(201), 'Shorten the description to 200 characters. It has 201.'],
])('%s typed as %j is refused', (field, text, message) => {
  expect(edit({ [field]: text })).toEqual({ errors: { [field]: message } });
});

test("limits are tested after conversion and worded in the user's unit", () => {
  expect(edit({ high: '140', low: '-130' }, IMPERIAL).weather).toMatchObject({
    highC: 60,
    lowC: -90,
  });
  expect(edit({ high: '141' }, IMPERIAL).errors.high).toContain('between -130 and 140 °F');
});

test('an empty form names everything that is missing', () => {
  expect(Object.keys(edit({}, METRIC, null).errors).sort()).toEqual(['emojis', 'high', 'low']);
});

test('a high may equal the low that the form shows, though that one is rounded', () => {
  expect(edit({ high: '15' }).weather).toMatchObject({ highC: 15.4, lowC: 15.4 });
  expect(edit({ high: '15.1', low: '15.2' }).errors).toHaveProperty('high');
});

test.each([
  [{ high: '26', gust: '80', precipProb: '90' }, segments],
  [{ high: '17' }, []],
  [{ emojis: ['❄️'] }, []],
  [{ precipAmount: '0' }, []],
])('after %j the segments that still agree are kept', (fields, kept) => {
  expect(edit(fields).weather.segments).toEqual(kept);
});

test('newly picked emoji decide between rain and snow', () => {
  expect(edit({ emojis: ['☁️', '❄️'] }).weather.allSnow).toBe(true);
  const snowy = { ...stored, allSnow: true };
  expect(edit({ emojis: ['❄️', '🌧️'] }, METRIC, snowy).weather.allSnow).toBe(false);
  expect(edit({ high: '20' }, METRIC, snowy).weather.allSnow).toBe(true);
});

test('a day is a sample until no invented value remains', () => {
  const sample = { ...stored, sample: true };
  const own = {
    emojis: ['🌈'],
    high: '9',
    low: '2',
    precipProb: '',
    precipAmount: '',
    description: '',
  };
  expect(edit(own, METRIC, sample).weather.sample).toBe(true);
  expect(edit({ ...own, gust: '' }, METRIC, sample).weather.sample).toBe(false);
});

test('weatherErrors refuses numbers that are not finite', () => {
  expect(weatherErrors(stored, METRIC)).toEqual({});
  const broken = { ...stored, lowC: NaN, gustKph: Infinity };
  expect(Object.keys(weatherErrors(broken, METRIC))).toEqual(['low', 'gust']);
});

test('a note past the limit may be saved only if it was already that long', () => {
  const note = (length) => 'a'.repeat(length);
  expect(noteError(note(4000), '')).toBeNull();
  expect(noteError(note(4001), '')).toBe('Shorten the note to 4000 characters. It has 4001.');
  expect(noteError(note(5000), note(5000))).toBeNull();
  expect(noteError(note(5001), note(5000))).not.toBeNull();
});

import fc from 'fast-check';

import { anyHours, hoursFrom } from '@test/support/weather-hours';

import { summarizeDay } from '..';
import { isGeneratedDescription } from './grammar';

const describeSketch = (sketch, vary) => summarizeDay(hoursFrom(sketch, vary)).description;
const amounts = (byClock, fields) => (clock) => ({ precipMm: byClock[clock] ?? 0, ...fields });

test.each([
  ['...... ...... ...... ......', 'Sunny'],
  ['...... ..,,p, ,,.,c, ,,....', 'Mostly sunny'],
  ['...... .c.c.c c.c.c. .c.c.c', 'Sun and cloud'],
  ['...... ...... cccccc cccccc', 'Sunny morning, then cloudy'],
  ['...... ...... ...... cccccc', 'Sunny, clouding over in the evening'],
  ['cccccc cccccc cccccc ......', 'Cloudy, clearing in the evening'],
  ['cccccc cccccc ...... cccccc', 'Cloudy, with a sunny afternoon'],
  ['cccccc FFFF.. ...... ......', 'Morning fog, then sunny'],
  ['FFFFFF FFFFFF ...T.. ......', 'Morning fog, then sunny, with an afternoon thunderstorm'],
  ['FFFFFF FFF... ...TTT RRRccc', 'Morning fog, afternoon thunder, then evening rain'],
  ['cccccc cccccc ccRTRc cccccc', 'Cloudy, with a thunderstorm in the afternoon'],
  ['cccccd RRRRdd RRRRRR ddRRRc', 'Rain all day'],
  ['cRRRRR dccccc cccccc cccccc', 'Overnight rain, then cloudy'],
  ['cccccc ccccdR Rdcccc cccccc', 'Cloudy, with rain around midday'],
  ['...... ...... ccRRRR RRRRRR', 'Mostly sunny, then rain in the afternoon and evening'],
  ['cccccc cRcccc ccRccc cccRcc', 'Cloudy, with rain at times'],
  ['cccccc cccccc cRRccc ......', 'Cloudy, with rain in the afternoon, then clear'],
  ['SSSSSS SSSSSS SSSccc cccccc', 'Snow into the afternoon, then cloudy'],
  ['SSSSSS SSSccc cccccc SSSccc', 'Overnight and morning snow, then more in the evening'],
  ['cccccc cccccc cRRRSS SSSSSS', 'Cloudy, then rain in the afternoon, turning to snow'],
])('%s is "%s"', (sketch, description) => {
  expect(describeSketch(sketch)).toBe(description);
});

describe('what the vote hides is still told', () => {
  test.each([
    ['..T... ...... ...... ......', 'An overnight thunderstorm, then sunny'],
    ['cccccc cccccc cccccc cccccS', 'Cloudy, with light snow in the evening'],
    ['cccccc cZcccc cccccc cccccc', 'Morning sleet, then cloudy'],
    ['RRRccc cZZccc cSSccc cTTccc', 'Morning sleet, afternoon snow, then evening thunder'],
    ['RZSTRZ STRZST RZSTRZ STRZST', 'Sleet, snow and thunderstorms at times'],
  ])('%s is "%s"', (sketch, description) => {
    expect(describeSketch(sketch)).toBe(description);
  });

  test('traces that add up to exactly 1 mm count, whatever binary arithmetic says', () => {
    const vary = amounts({ 0: 0.7, 9: 0.2, 22: 0.1 });
    expect(describeSketch('dccccc cccdcc cccccc ccccdc', vary)).toMatch(/drizzle/i);
  });
});

describe('amounts that disagree with their icons', () => {
  const cloudy = 'c'.repeat(24);

  test('1 mm under dry icons is rain', () => {
    expect(describeSketch(cloudy, amounts({ 14: 0.5, 15: 0.6 }))).toBe(
      'Cloudy, with rain in the afternoon',
    );
  });

  test('near freezing, its form is not guessed', () => {
    expect(describeSketch(cloudy, amounts({ 14: 0.5, 15: 0.6 }, { tempC: -4 }))).toBe(
      'Cloudy, with wintry showers in the afternoon',
    );
  });

  test('an amount an hour ahead of its icon changes neither the kind nor the time', () => {
    const sketch = 'cccccc cccccc cccccc Sccccc';
    expect(describeSketch(sketch, amounts({ 17: 2 }))).toBe('Cloudy, with snow in the evening');
    expect(describeSketch(sketch, amounts({ 18: 2 }))).toBe('Cloudy, with snow in the evening');
  });

  test('a passing trace is left out, and a lasting one is light', () => {
    expect(describeSketch('...... ...... ..R... ......', amounts({ 14: 0.1 }))).toBe('Sunny');
    expect(describeSketch('cccccc RRRRcc cccccc cccccc', amounts({ 7: 0.1 }))).toBe(
      'Light rain in the morning, then cloudy',
    );
  });

  test('rain is heavy only if it was so in each part named', () => {
    const sketch = 'cccccc cccccc ccccRR RRRRcc';
    expect(describeSketch(sketch, amounts({ 17: 20, 19: 20 }))).toContain('heavy rain');
    expect(describeSketch(sketch, amounts({ 17: 0.5, 19: 40 }))).not.toContain('heavy');
  });
});

test('the sleet icon in a frost is freezing rain', () => {
  expect(describeSketch('cccccc cZZccc cccccc cccccc', () => ({ tempC: -2 }))).toBe(
    'Freezing rain in the morning, then cloudy',
  );
});

test('"Sunny" needs daylight', () => {
  expect(describeSketch('.'.repeat(24), () => ({ isDay: false }))).toBe('Clear');
  expect(describeSketch('.'.repeat(24), (clock) => ({ isDay: clock === 12 }))).toBe('Clear');
  expect(describeSketch('.'.repeat(24), () => ({ isDay: true }))).toBe('Sunny');
});

describe('a partial day speaks only for the hours it has', () => {
  test.each([
    ['......', 'Clear overnight'],
    ['...... ....', 'Sunny in the morning'],
    ['RRRRRR RRRR', 'Rain overnight and in the morning'],
    ['______ ______ __cccc cccccc', 'Cloudy in the afternoon and evening'],
    ['______ ______ __.... ......', 'Sunny afternoon, clear in the evening'],
    ['?????? ?????? ?????? ??????', 'Conditions not recorded'],
  ])('%s is "%s"', (sketch, description) => {
    expect(describeSketch(sketch)).toBe(description);
  });
});

describe('the grammar', () => {
  test('knows every description that is generated', () => {
    fc.assert(
      fc.property(anyHours, (hours) => isGeneratedDescription(summarizeDay(hours).description)),
      { seed: 56, numRuns: 1500 },
    );
  });

  test.each([
    'Sunny walk with Ana',
    'Sunny!',
    'sunny',
    'SUNNY',
    'Snow',
    'Morning',
    'Rain all day, stayed in',
    'Cloudy, with a chance of meatballs',
    'Morning run, then sunny',
    'Hail in the afternoon',
  ])('takes "%s" for a person\'s own words', (line) => {
    expect(isGeneratedDescription(line)).toBe(false);
  });
});

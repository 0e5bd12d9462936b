import fc from 'fast-check';

import { anyHours, hoursFrom } from '@test/support/weather-hours';

import { CONDITIONS, EMOJI_PALETTE, endOfDay, iconOf, isPartialDay, summarizeDay } from '.';

const emojisOf = (sketch, vary) => summarizeDay(hoursFrom(sketch, vary)).emojis.join('');
const dark = () => ({ isDay: false });
const hourAt = (time, fields) => ({ ...hoursFrom('c')[0], time, ...fields });
const hoursAt = (date, offset, first, last, minutes = '00') =>
  Array.from({ length: last - first + 1 }, (_, index) =>
    hourAt(`${date}T${String(first + index).padStart(2, '0')}:${minutes}:00${offset}`, {
      precipMm: 0.1,
    }),
  );

describe('emoji', () => {
  test.each([
    ['.', '☀️', '🌙'],
    [',', '🌤️', '🌙'],
    ['p', '⛅', '☁️'],
    ['c', '☁️', '☁️'],
    ['F', '🌫️', '🌫️'],
    ['d', '🌦️', '🌧️'],
    ['R', '🌧️', '🌧️'],
    ['Z', '🌨️', '🌨️'],
    ['S', '❄️', '❄️'],
    ['T', '⛈️', '⛈️'],
  ])('a day of "%s" is %s, and %s in the polar night', (letter, byDay, byNight) => {
    expect(emojisOf(letter.repeat(24))).toBe(byDay);
    expect(emojisOf(letter.repeat(24), dark)).toBe(byNight);
  });

  test.each([
    ['each segment takes its most frequent condition', 'TTTTTT ....cc RRRRc. cccc..', '☀️🌧️☁️'],
    ['equal neighbours collapse', '...... cccccc cccccc RRRRRR', '☁️🌧️'],
    ['a condition that returns is shown again', '...... RRRRRR cccccc RRRRRR', '🌧️☁️🌧️'],
    ['a tie goes to the more severe', '...... ...RRR SSSRRR ..ccFF', '🌧️❄️🌫️'],
    ['day and night forms vote together', '...... ...cc, cccccc cccccc', '☀️☁️'],
    ['one daylit hour keeps the sun', '...... cccccc cccccc ......', '☁️☀️'],
    ['a run wholly after dark takes the moon', '...... cccccc cccccc c.....', '☁️🌙'],
    ['night forms collapse once more', '...... cccccc cccccc cppppp', '☁️'],
    ['a segment with no hours is skipped', '______ ...... ______ ......', '☀️'],
    ['the night stands in when there is nothing later', '..RRRR', '🌧️'],
    ['an unknown icon does not vote', '...... ?????c ?????? cccccc', '☁️'],
    ['a day of unknown icons guesses no sky', '?'.repeat(24), '🌡️'],
  ])('%s', (_name, sketch, emojis) => {
    expect(emojisOf(sketch)).toBe(emojis);
  });

  test('only icons that show a sun have a night form', () => {
    const atNight = CONDITIONS.map((condition) => iconOf(condition, false));
    expect(atNight.filter((icon) => icon.endsWith('-night'))).toEqual([
      'clear-night',
      'mostly-clear-night',
      'partly-cloudy-night',
      'drizzle-night',
    ]);
    expect(iconOf('clear', null)).toBe('clear');
  });
});

describe('numbers', () => {
  test('they take in the night and hours with unknown icons', () => {
    const odd = { 1: { tempC: -3.4, precipProb: 80 }, 2: { tempC: 12.6, gustKph: 61.2 } };
    expect(summarizeDay(hoursFrom('R??R.. ...... R', (clock) => odd[clock]))).toMatchObject({
      highC: 12.6,
      lowC: -3.4,
      precipProb: 80,
      precipMm: 4.5,
      gustKph: 61.2,
      hoursAvailable: 13,
    });
  });

  test('an unknown chance or gust is null, and a zero is a zero', () => {
    expect(summarizeDay(hoursFrom('..'))).toMatchObject({ precipProb: null, gustKph: null });
    const calm = hoursFrom('..', () => ({ precipProb: 0, gustKph: 0 }));
    expect(summarizeDay(calm)).toMatchObject({ precipProb: 0, gustKph: 0, precipMm: 0 });
  });

  test('no hours is no data', () => {
    expect(summarizeDay([])).toBeNull();
    expect(summarizeDay(hoursFrom('..', () => ({ tempC: NaN })))).toBeNull();
  });

  test('each segment keeps its emoji, mean temperature and amount', () => {
    const hours = hoursFrom('RRRRRR ...... RRRRdd c.....', (clock) => ({ tempC: clock }));
    expect(summarizeDay(hours).segments).toEqual([
      { part: 'morning', emoji: '☀️', tempC: 8.5, precipMm: 0 },
      { part: 'afternoon', emoji: '🌧️', tempC: 14.5, precipMm: 6.4 },
      { part: 'evening', emoji: '🌙', tempC: 20.5, precipMm: 0 },
    ]);
  });

  test('one invented hour makes the day a sample', () => {
    expect(summarizeDay(hoursFrom('...', (clock) => ({ sample: clock === 1 }))).sample).toBe(true);
    expect(summarizeDay(hoursFrom('...')).sample).toBe(false);
  });

  test.each([
    ['snow alone', 'ccSSSc', undefined, true],
    ['snow with an amount under the icon beside it', 'cSSc', () => ({ precipMm: 0.3 }), true],
    ['snow too light to measure', 'ccSc', () => ({ precipMm: 0 }), true],
    ['snow and drizzle', 'ccSSSd', undefined, false],
    ['a dry day', 'cccccc', undefined, false],
  ])('all of it fell as snow: %s', (_name, sketch, vary, allSnow) => {
    expect(summarizeDay(hoursFrom(sketch, vary)).allSnow).toBe(allSnow);
  });
});

describe('clocks', () => {
  const spring = [
    ...hoursAt('2026-03-08', '-05:00', 0, 1),
    ...hoursAt('2026-03-08', '-04:00', 3, 23),
  ];
  const autumn = [
    ...hoursAt('2025-11-02', '-04:00', 0, 1),
    ...hoursAt('2025-11-02', '-05:00', 1, 23),
  ];

  test('a clock-change day uses all its hours and is whole', () => {
    expect(summarizeDay(spring)).toMatchObject({ hoursAvailable: 23, precipMm: 2.3 });
    expect(summarizeDay(autumn)).toMatchObject({ hoursAvailable: 24, precipMm: 2.5 });
    expect(isPartialDay(summarizeDay(spring))).toBe(false);
    expect(isPartialDay(summarizeDay(spring.slice(0, 10)))).toBe(true);
  });

  test("a day ends at midnight in its latest hour's offset", () => {
    expect(endOfDay(spring)).toBe(Date.parse('2026-03-09T04:00:00Z'));
    expect(endOfDay([...autumn].reverse())).toBe(Date.parse('2025-11-03T05:00:00Z'));
    expect(endOfDay([hourAt('2027-01-07T05:45:00.000+05:45')])).toBe(
      Date.parse('2027-01-07T18:15Z'),
    );
    expect(endOfDay([hourAt('2027-01-07T05:00:00Z')])).toBe(Date.parse('2027-01-08T00:00Z'));
  });

  test('in a half-hour zone, 05:30 is night and 11:30 is morning', () => {
    expect(summarizeDay(hoursAt('2027-01-07', '+05:30', 5, 11, '30')).segments).toEqual([
      { part: 'morning', emoji: '☁️', tempC: 10, precipMm: 0.6 },
    ]);
  });
});

describe('for any hours', () => {
  const settings = { seed: 20270107, numRuns: 400 };

  test('their order does not matter', () => {
    const withShuffled = anyHours.chain((hours) =>
      fc.tuple(fc.constant(hours), fc.shuffledSubarray(hours, { minLength: hours.length })),
    );
    fc.assert(
      fc.property(withShuffled, ([hours, shuffled]) => {
        expect(summarizeDay(shuffled)).toEqual(summarizeDay(hours));
      }),
      settings,
    );
  });

  test('there are 1–3 palette emoji with no equal neighbours, and the high is at least the low', () => {
    const palette = EMOJI_PALETTE.map(({ emoji }) => emoji);
    fc.assert(
      fc.property(anyHours, (hours) => {
        const weather = summarizeDay(hours);
        expect([1, 2, 3]).toContain(weather.emojis.length);
        expect(palette).toEqual(expect.arrayContaining(weather.emojis));
        expect(weather.emojis.filter((emoji, at, all) => emoji === all[at - 1])).toEqual([]);
        expect(weather.highC).toBeGreaterThanOrEqual(weather.lowC);
        expect(JSON.parse(JSON.stringify(weather))).toEqual(weather);
      }),
      settings,
    );
  });
});

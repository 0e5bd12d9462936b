import { CONDITIONS, iconOf } from '@skykept/core';
import fc from 'fast-check';

/** A letter for each of CONDITIONS, in their order. "?" is an unknown icon and "_" a missing hour. */
const LETTERS = '.,pcFdRZST';
const USUAL_MM = { d: 0.2, R: 1.5, Z: 0.5, S: 0.6, T: 2 };

/**
 * Hours from a sketch such as "cccccc FFFF.. ...... ......", one letter an hour from midnight.
 * `vary(clock, letter)` gives the fields that differ from a mild day lit from 07 to 18.
 */
export function hoursFrom(sketch, vary = () => ({})) {
  return [...sketch.replaceAll(' ', '')].flatMap((letter, clock) => {
    if (letter === '_') return [];
    const condition = CONDITIONS[LETTERS.indexOf(letter)];
    const { isDay = clock >= 7 && clock <= 18, ...fields } = vary(clock, letter) ?? {};
    return {
      time: `2027-01-07T${String(clock).padStart(2, '0')}:00:00+01:00`,
      tempC: 10,
      icon: condition ? iconOf(condition, isDay) : 'volcanic-ash',
      precipProb: null,
      precipMm: USUAL_MM[letter] ?? 0,
      gustKph: null,
      ...fields,
    };
  });
}

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const eachHour = (value) => fc.array(value, { minLength: 24, maxLength: 24 });

const anySketch = fc
  .tuple(fc.subarray([...`${LETTERS}?_`], { minLength: 1 }), fc.integer({ min: 1, max: 9 }))
  .chain(([letters, longest]) =>
    eachHour(fc.tuple(fc.constantFrom(...letters), fc.integer({ min: 1, max: longest }))),
  )
  .map((runs) => runs.map(([letter, length]) => letter.repeat(length)).join(''));

/** Days from settled to chaotic, with gaps, polar light, and amounts that defy their icons. */
export const anyHours = fc
  .record({
    sketch: anySketch,
    halfLight: fc.integer({ min: 0, max: 13 }),
    meanC: tenths(-15, 30),
    amountsFollowIcons: fc.boolean(),
    figures: eachHour(
      fc.record({
        tempC: tenths(-3, 3),
        precipMm: fc.oneof(fc.constant(0), tenths(0, 0.3), tenths(0, 9)),
        precipProb: fc.option(fc.nat(100)),
        gustKph: fc.option(tenths(0, 120)),
      }),
    ),
    strayEvery: fc.integer({ min: 1, max: 12 }),
  })
  .map(({ sketch, halfLight, meanC, amountsFollowIcons, figures, strayEvery }) =>
    hoursFrom(sketch.slice(0, 24), (clock, letter) => {
      const wet = letter in USUAL_MM || (!amountsFollowIcons && clock % strayEvery === 0);
      return {
        ...figures[clock],
        tempC: meanC + figures[clock].tempC,
        precipMm: wet ? figures[clock].precipMm : 0,
        isDay: Math.abs(clock - 12) < halfLight,
      };
    }),
  )
  .filter((hours) => hours.length > 0);

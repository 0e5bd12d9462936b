import { LIMITS } from '@skykept/core';

const filled = (text: string): string => ''.padEnd(LIMITS.placeQuery, text);
/** Few enough words to be read through rather than dismissed as prose. */
const padded = (text: string, times: number): string =>
  text.repeat(times).padEnd(LIMITS.placeQuery, '.');

/** The longest texts that the route lets through, each aimed at a costly step. */
export const LONGEST_INPUTS = {
  'one word': filled('a'),
  'single letters': filled('a '),
  digits: filled('1 '),
  brackets: filled('(<['),
  'near links': filled('a.b-'),
  'near addresses': filled('a@'),
  arrows: filled('LHR→'),
  ideographs: filled('東京都中央区'),
  'combining accents': `e${filled('\u0301').slice(1)}`,
  'ligatures that unfold': filled('ﷺ'),
  'a name with many bearers': padded('San Antonio, ', 30),
  'several such names': padded('San José, San Antonio, Santa Cruz, San Juan, Buenavista, ', 6),
  'names that are also regions': padded('Victoria Washington Santiago Hidalgo ', 15),
  'airport words': padded('San Airport Terminal to ', 15),
};

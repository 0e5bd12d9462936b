import fc from 'fast-check';
import { LONGEST_INPUTS } from './longest-inputs';
import { withGazetteer } from './real-gazetteer';

const gazetteer = withGazetteer();
const PIECES = `Paris New York St TX Room Rue de to LHR Airport 12 75011 市 京都 's , ( ) - → / @ . \u0000 \ud800`;

test.each(Object.entries(LONGEST_INPUTS))('the longest text of %s names no town', (_, text) => {
  expect(gazetteer().resolveEventText(text)).toBeNull();
  expect(gazetteer().search(text).length).toBeLessThanOrEqual(10);
});

test('any text gives whole places or nothing', () => {
  const jumble = fc.array(fc.constantFrom(' ', ' ', '\n', ...PIECES.split(' ')), { maxLength: 16 });
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    jumble.map((pieces) => pieces.join('')),
    jumble.map((pieces) => pieces.join(' ')),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const places = [...gazetteer().search(text), gazetteer().resolveEventText(text)];
      return places.every(
        (place) => !place || Boolean(place.name && place.country && place.timezone),
      );
    }),
    { numRuns: 600 },
  );
});

import fc from 'fast-check';
import { IANAZone } from 'luxon';

import { zoneOffsets } from './zones';

test.each([
  ['Europe/Oslo', '2027-01-06T23:00:59.999Z', 60],
  ['Europe/Oslo', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Oslo', '2027-03-28T01:00:00.000Z', 120],
  ['Pacific/Kiritimati', '2026-12-31T10:30:00.000Z', 840],
  ['America/St_Johns', '2027-01-01T00:00:00.000Z', -210],
  ['UTC', '2027-01-01T00:00:30.000Z', 0],
])('%s at %s stands %i minutes ahead', (zone, instant, minutes) => {
  expect(zoneOffsets(zone)(Date.parse(instant))).toBe(minutes);
});

test('every zone’s offsets agree with luxon’s', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const moments = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });
  fc.assert(
    fc.property(zones, moments, (zone, moment) => {
      expect(zoneOffsets(zone)(moment)).toBe(IANAZone.create(zone).offset(moment));
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { DAY_MS, HOUR_MS } from '@skykept/core';
import fc from 'fast-check';

import { createEventIndex } from './event-index';

const hours = (max) => fc.nat(max).map((count) => count * HOUR_MS);
const change = fc.record({
  key: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  calendar: fc.constantFrom('home', 'work'),
  startMs: hours(1000),
  length: hours(300),
  occurrences: fc.constantFrom(undefined, 3, 20),
  deleted: fc.boolean(),
});

test('after any changes, the index finds what a scan of every event finds', () => {
  fc.assert(
    fc.property(
      fc.array(change, { minLength: 10 }),
      hours(1500),
      hours(100),
      (changes, from, length) => {
        const index = createEventIndex([]);
        const events = new Map();
        for (const fields of changes) {
          const event = fields.deleted
            ? undefined
            : { ...fields, endMs: fields.startMs + fields.length };
          index.replace(events.get(fields.key), event);
          events.set(fields.key, event);
        }
        const scanned = [...events.values()].filter(
          (event) =>
            event?.calendar === 'home' &&
            event.startMs - DAY_MS <= from + length &&
            event.endMs + (event.occurrences ?? 1) * DAY_MS >= from,
        );
        expect(new Set(index.near('home', from, from + length))).toEqual(new Set(scanned));
      },
    ),
    { numRuns: 500 },
  );
});

// Events stay in calendars for years. A new format gets a new fixture; this one never changes.
import { descriptions, events } from '@test/fixtures/event-text-v1.json';

import { findMarker, foreignLines, readEventText } from '..';

test.each(events)('version 1 text is read: $name', ({ date, tempUnit, text, reads }) => {
  expect(findMarker(text.notes)).toBe(date);
  expect(readEventText(text, tempUnit)).toMatchObject(reads);
  const record = {
    lines: [reads.weather.description, reads.note],
    placeNames: [reads.placeName ?? ''],
  };
  expect(foreignLines(text, record)).toEqual([]);
});

test.each(descriptions)('the version 1 description "%s" is known as ours', (notes) => {
  expect(foreignLines({ title: '', notes }, { lines: [], placeNames: [] })).toEqual([]);
});

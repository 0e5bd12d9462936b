import { NOTE_FORMS, eventWith } from '@test/support/event-text';

import { foreignLines } from '..';

const find = (text, lines = [], placeNames = ['Oslo']) =>
  foreignLines({ ...eventWith(), ...text }, { lines, placeNames });

test.each([
  ['❄️💨 -3°/-12°', []],
  ['☀️ 75°/60° · Oslo', []],
  ['☀️ 24°/15° · Oslo with Ana', ['with Ana']],
  ['☀️ 24°/15° · Oslo, by train', ['by train']],
  ['☀️ 24°/15° · Oslofjord', ['Oslofjord']],
  ['Birthday ❤️ ☀️ 24°/15° · Oslo', ['Birthday ❤️']],
  ['☀️ 24°/15° -5 at the top :)', ['-5 at the top :)']],
  ['Beach day', ['Beach day']],
  ['', []],
])('the title %j adds %j', (title, lines) => {
  expect(find({ title })).toEqual(lines);
});

test.each(NOTE_FORMS)(
  'typed lines come in order and once each, from notes %s',
  (_name, handBack) => {
    const typed = ['Sunny walk with Ana', 'I <3 snow', 'a < b', '<b>', 'Tom &amp; Jerry'];
    const notes = `${eventWith({ userNote: `Known\n${typed.join('\n')}` }).notes}\na < b\nLast`;
    expect(find({ notes: handBack(notes) }, ['Other\nKnown'])).toEqual([...typed, 'Last']);
  },
);

test('text that was seen before is known, whole titles and HTML too', () => {
  const seen = { title: 'Beach day', notes: 'Fish &amp; chips<br>[wx:2027-01-07]' };
  const found = { ...seen, notes: 'Fish  & chips\n[wx:2027-01-07]' };
  expect(find(found, [seen.title, seen.notes])).toEqual([]);
});

test('the place in a title that we wrote is known', () => {
  expect(find({ title: '☀️ 24°/15° · Bergen trip' }, ['☁️ 9°/4° · Bergen'])).toEqual(['trip']);
});

test('extra words that have joined the note do not join it again', () => {
  expect(find({ title: '☀️ 24°/15° party' }, ['Old note\nparty'])).toEqual([]);
});

test("a second event's marker is not text to keep", () => {
  expect(find({ notes: 'Sunny\n[wx:2027-01-07]\nCloudy\n[wx:2027-01-06]' })).toEqual(['Cloudy']);
});

test('weather remarks added below our own lines are kept', () => {
  const added = ['Heavy snow all day', 'Rain 31 mm', 'Gusts 90 km/h'];
  expect(find({ notes: [eventWith().notes, ...added].join('\n') })).toEqual(added);
});

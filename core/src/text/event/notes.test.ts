import { eventWith } from '@test/support/event-text';

import { findMarker, sameEventText } from '..';
import { unmarkedLines } from './notes';

describe('findMarker', () => {
  test.each([
    'Sunny\n[wx:2027-01-07]\nadded later',
    'Sunny [wx:2027-01-07] added later',
    '<p>Sunny</p><p><i>[wx:2027-01-07]</i></p>',
    'Sunny<br>&#91;wx:2027-01-07&#x5D;',
    'Sunny<br>[wx:<a href="tel:2027-01-07">2027-01-07</a>]',
    'As on [wx:2026-12-24], but colder\n[wx:2027-01-07]',
    '[wx:2027-02-30]\n[wx:2027-01-07]',
  ])('finds it in %j', (notes) => {
    expect(findMarker(notes)).toBe('2027-01-07');
  });

  test.each([null, '', 'Dentist', '[wx:2027-02-30]', '[wx:2027-1-7]', 'wx:2027-01-07'])(
    'finds none in %j',
    (notes) => {
      expect(findMarker(notes)).toBeNull();
    },
  );
});

describe('notes in HTML', () => {
  const linesOf = (notes) => unmarkedLines(notes).filter(Boolean);

  test.each([
    [
      '<a href="https://example.com/a?b=1&amp;c=2">Photos</a>',
      'Photos (https://example.com/a?b=1&c=2)',
    ],
    ['<a href="http://example.com/">example.com</a>', 'example.com'],
    ["<a href='mailto:ana@example.com'><u>ana@example.com</u></a>", 'ana@example.com'],
    [
      '<a href="https://example.org/url?q=https%3A%2F%2Fexample.com&amp;s=1">https://example.com</a>',
      'https://example.com',
    ],
    ['<img src="https://example.com/sky.png">', 'https://example.com/sky.png'],
    ['<b>Caf&eacute;</b>&nbsp;at 5&deg; &#127752;', 'Café at 5° 🌈'],
    ['&amp;amp; &lt;b&gt;', '&amp; <b>'],
    [
      '<3 a < b <b> <ana@example.com> R&D; &#9999999;',
      '<3 a < b <b> <ana@example.com> R&D; &#9999999;',
    ],
  ])('%s reads as %s', (html, text) => {
    expect(linesOf(`${html}<br>[wx:2027-01-07]`)).toEqual([text]);
  });

  test('list items are lines', () => {
    expect(linesOf('[wx:2027-01-07]<ul><li>Hat</li><li>Coat</li></ul>')).toEqual(['Hat', 'Coat']);
  });

  test('a line wrapped in the source of a document is one line', () => {
    const notes = '<html><body>A long\r\n walk<br>\r\n[wx:2027-01-07]</body></html>';
    expect(linesOf(notes)).toEqual(['A long walk']);
  });

  test('plain text after a document stays plain', () => {
    const notes = '<html><body>Sunny<br>[wx:2027-01-07]</body></html>\n<b>one</b>\n&amp; two';
    expect(linesOf(notes)).toEqual(['Sunny', '<b>one</b>', '&amp; two']);
  });

  test('HTML after plain notes leaves them plain', () => {
    const notes = 'Sunny\n\n<b>one</b> &amp;\n[wx:2027-01-07]<br><b>two</b> &amp;';
    expect(linesOf(notes)).toEqual(['Sunny', '<b>one</b> &amp;', 'two &']);
  });
});

describe('sameEventText', () => {
  const ours = eventWith({ userNote: 'Café & cake' });

  test('ignores spacing, emoji selectors and Unicode form', () => {
    const title = ` ${ours.title.replaceAll('\ufe0f', '').replace(' ', '\u00a0')}`;
    const notes = ours.notes.replaceAll('\n', ' \n\n').normalize('NFD');
    expect(sameEventText({ title, notes }, ours)).toBe(true);
  });

  test.each([
    'Café & cake <3',
    'Café & <b>cake</b>',
    'Café &amp; cake',
    'Café & cake<br>',
    'café & cake',
  ])('sees that the note became %j', (userNote) => {
    expect(sameEventText(eventWith({ userNote }), ours)).toBe(false);
  });

  test('sees a changed title', () => {
    expect(sameEventText({ ...ours, title: `${ours.title}!` }, ours)).toBe(false);
  });
});

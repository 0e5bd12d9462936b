import { newLinkCode, normaliseLinkCode } from './secrets';

test.each(['01AB1VXZ', '01ab 1vxz', 'OlAB-IUXZ', ' o1ab\u00a0—\u200b1vxz.\n', '０１ＡＢ１ＶＸＺ'])(
  'a code typed as %j is understood',
  (typed) => expect(normaliseLinkCode(typed)).toBe('01AB1VXZ'),
);

test('codes carry 40 bits, in symbols that reading leaves unchanged', () => {
  const codes = Array.from({ length: 500 }, newLinkCode);
  expect(new Set(codes.join('')).size ** codes[0].length).toBe(2 ** 40);
  expect(codes.map(normaliseLinkCode)).toEqual(codes);
});

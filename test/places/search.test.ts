import { locationIdOf } from '@skykept/core';
import { withGazetteer } from './real-gazetteer';

const gazetteer = withGazetteer();
const search = (q) => gazetteer().search(q);
const labelOf = ({ name, region, country }) => `${name}, ${region}, ${country}`;

test('a result has the fields of a place, and the coordinates that its id is made from', () => {
  const [lisbon] = search('Lisbon');
  expect(lisbon).toEqual({
    name: 'Lisbon',
    region: 'Lisbon',
    country: 'Portugal',
    latitude: 38.71667,
    longitude: -9.13333,
    timezone: 'Europe/Lisbon',
  });
  expect(locationIdOf(gazetteer().resolveEventText('1100-148 Lisboa'))).toBe(locationIdOf(lisbon));
});

test.each([
  ['the first letter', 'l', 'London'],
  ['the start of a name', 'Dubrov', 'Dubrovnik'],
  ['the start of a second word', 'Rio de J', 'Rio de Janeiro'],
  ['"St" as the start of a name', 'St', 'Stockholm'],
  ['no accents', 'Isafjordur', 'Ísafjörður'],
  ['accents spelled out', 'Wuerzburg', 'Würzburg'],
  ['accents typed as separate marks', 'Malmo\u0308', 'Malmö'],
  ['accents that tell short names apart', 'Bø', 'Bø'],
  ['odd case and spaces', '  cAPE \t town ', 'Cape Town'],
  ['full-width letters', 'Ｏｓｌｏ', 'Oslo'],
  ['missing punctuation', 'coeur dalene', "Coeur d'Alene"],
  ['St for Saint', 'St Malo', 'Saint-Malo'],
  ['St. for Sankt', 'St. Pölten', 'Sankt Pölten'],
  ['Cyrillic', 'Новосиб', 'Novosibirsk'],
  ['Greek capitals', 'ΑΘΗΝΑ', 'Athens'],
  ['Chinese', '成都', 'Chengdu'],
  ['an exonym', 'Venedig', 'Venice'],
  ['a former name', 'Bombay', 'Mumbai'],
  ['a former name that a small town also has', 'Madras', 'Chennai'],
  ['a name that a greater city also answers to', 'Sion', 'Sion'],
  ['a letter changed', 'Lisbin', 'Lisbon'],
  ['a letter dropped', 'Seatle', 'Seattle'],
  ['a letter added', 'Barcelonna', 'Barcelona'],
  ['two letters swapped', 'Edinbrugh', 'Edinburgh'],
  ['a two-letter name', 'Eu', 'Eu'],
  ['an island', 'Mallorca', 'Palma'],
  ['a country', 'Japan', 'Tokyo'],
  ['a pasted address', 'Hauptplatz 3, 4600 Wels', 'Wels'],
])('finds a town by %s', (_, q, name) => {
  expect(search(q)[0].name).toBe(name);
});

test.each([
  ['Lisboa', 'Lisbon'],
  ['Roma', 'Rome'],
  ['München', 'Munich'],
  ['Köln', 'Cologne'],
  ['Gaillimh', 'Galway'],
  ['Hyderābād', 'Hyderabad'],
])('shows %s as %s', (q, name) => {
  expect(search(q)[0].name).toBe(name);
});

test.each([
  ['Paris, TX', 'Paris, Texas, United States'],
  ['Paris, Tex', 'Paris, Texas, United States'],
  ['portland maine', 'Portland, Maine, United States'],
  ['Franklin, Ohio', 'Franklin, Ohio, United States'],
  ['Perth UK', 'Perth, Scotland, United Kingdom'],
  ['London, Ontario, Canada', 'London, Ontario, Canada'],
  ['Toledo, Spanien', 'Toledo, Castille-La Mancha, Spain'],
  ['Portugal Lagos', 'Lagos, Faro, Portugal'],
  ['Oslo, Narnia', 'Oslo, Oslo, Norway'],
])('reads the region or country in "%s"', (q, label) => {
  expect(labelOf(search(q)[0])).toBe(label);
});

test.each(['Springfield', 'San José', 'Newport, UK', 'Neustadt'])(
  'tells apart the results for %s',
  (q) => {
    const labels = search(q).map(labelOf);
    expect(labels.length).toBeGreaterThan(4);
    expect(new Set(labels).size).toBe(labels.length);
  },
);

test('gives the county where a region has two towns of one name', () => {
  expect(search('Newport, UK').map(({ region }) => region)).toContain('Isle of Wight, England');
});

test('names the region that a town is in today, where its code has been reassigned', () => {
  expect(search('Ha Long')[0].region).toBe('Quảng Ninh');
});

test.each([
  '',
  '  ',
  '%',
  '_*',
  '"',
  '🌧️',
  'qqqqqq',
  "x'; DROP TABLE towns; --",
  '__proto__ constructor',
])('finds nothing for %j', (q) => {
  expect(search(q)).toEqual([]);
  expect(search('Oslo')).not.toEqual([]);
});

test('takes wildcards and quotes for punctuation', () => {
  expect(search('"Oslo"%*')).toEqual(search('Oslo'));
});

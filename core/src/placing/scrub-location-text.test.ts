import { scrubLocationText } from './scrub-location-text';

test.each([
  ['Oslo https://meet.example/abc?pwd=1', 'Oslo'],
  ['HTTPS://ZOOM.EXAMPLE/J/123', null],
  ['meet.example.com/abc-defg Rome', 'Rome'],
  ['www.hotel.example Bergen', 'Bergen'],
  ['Porto hotel.com', 'Porto'],
  ['Porto a.b+c@mail.example', 'Porto'],
  ['Austin +1 (512) 555-0134', 'Austin'],
  ['Paris 01.42.68.53.00', 'Paris'],
  ['Berlin 030 / 123 45 67', 'Berlin'],
  ['+1 646 555 0199,,8123456#,,,,*4321#', null],
  ['東京 ０３-１２３４-５６７８', '東京'],
  ['tel:5550134', null],
  ['x'.repeat(1001), null],
])('%j leaves the phone as %j', (text, sent) => {
  expect(scrubLocationText(text)).toBe(sent);
});

test.each([
  'St.Gallen',
  '2510-001 Óbidos',
  'Dinner @ Noma, Copenhagen',
  '1600 Main St\nAustin, TX 78701',
  'LH 400 FRA/JFK',
  'Frankfurt a.M.',
])('%j is kept whole', (text) => {
  expect(scrubLocationText(text)).toBe(text);
});

import { composeEventText } from '@skykept/core';

export const METRIC = { tempUnit: 'C', precipUnit: 'mm', includePrecip: true, includeWind: true };
export const IMPERIAL = { ...METRIC, tempUnit: 'F', precipUnit: 'in' };

export const weatherWith = (fields) => ({
  emojis: ['☀️', '🌧️'],
  highC: 24.3,
  lowC: 15.4,
  precipProb: 70,
  precipMm: 5,
  gustKph: 45.2,
  description: 'Sunny, then rain in the evening',
  hoursAvailable: 24,
  segments: [],
  allSnow: false,
  sample: false,
  ...fields,
});

/** The event for 2027-01-07 in Oslo, with the day's and the weather's fields as given. */
export const eventWith = ({ weather, ...day } = {}, prefs = METRIC) =>
  composeEventText(
    {
      date: '2027-01-07',
      showLocation: false,
      placeName: 'Oslo',
      userNote: '',
      ...day,
      weather: weatherWith(weather),
    },
    prefs,
  );

const escapedLines = (notes) =>
  notes.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').split('\n');
const eachLineIn = (tag, blank) => (notes) =>
  escapedLines(notes)
    .map((line) => `<${tag}>${line || blank}</${tag}>`)
    .join('\n');

/** Forms in which a calendar may hand plain notes back. */
export const NOTE_FORMS = Object.entries({
  'as written': (notes) => notes,
  'with Windows line ends': (notes) => `${notes.replaceAll('\n', '\r\n')}\r\n`,
  'with <br>': (notes) => escapedLines(notes).join('<br>'),
  'with <br /> and a new line': (notes) => escapedLines(notes).join('<BR />\n'),
  'in <div>s': eachLineIn('div', '<br>'),
  'in paragraphs': eachLineIn('p', ''),
  'as a document': (notes) =>
    '<html>\r\n<head>\r\n<meta charset="utf-8">\r\n<style><!-- p { margin: 0 } --></style></head>\r\n' +
    `<body>\r\n<!-- converted -->\r\n<font size="2"><div>${escapedLines(notes).join('<br>\r\n')}` +
    '\r\n</div></font>\r\n</body>\r\n</html>\r\n',
});

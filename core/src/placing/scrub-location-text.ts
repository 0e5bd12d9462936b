import { LIMITS } from '../model/limits';

const UNTIL_BREAK = String.raw`[^\s,;<>()@]`;
const LINK_WITH_SCHEME =
  /\b(?:[a-z][a-z\d+.-]*:\/\/|(?:mailto|tel|sip|callto|facetime|skype):|www\.)\S+/gi;
const EMAIL_ADDRESS = new RegExp(String.raw`${UNTIL_BREAK}+@${UNTIL_BREAK}+\.${UNTIL_BREAK}+`, 'g');
// Without a path, only a well-known ending tells a host from "St.Gallen".
const BARE_LINK =
  /\b(?:[a-z\d-]+\.)+(?:[a-z]{2,}(?::\d+)?[/?]\S*|(?:com|org|net|edu|gov|info|io|app|us|uk|de|eu)\b)/gi;
const PHONE_NUMBER = /[+(]*\d(?:[^\S\n]?[.()/\u2010-\u2015-]?[^\S\n]?\d){6,}(?:[,;]+\*?\d+#)*/g;

// Portugal's and Brazil's. Japan's, and ZIP+4, have the shape of a local number somewhere.
const POSTCODE = /^\d{4,5}-\d{3}$/;

/** What of an event's location may leave the phone; null when nothing worth a look-up is left. */
export function scrubLocationText(text: string): string | null {
  // Cutting a longer text short could turn it into another town.
  if (text.length > LIMITS.placeQuery * 4) return null;
  const scrubbed = [LINK_WITH_SCHEME, EMAIL_ADDRESS, BARE_LINK]
    .reduce((rest, pattern) => rest.replace(pattern, ' '), text.normalize('NFKC'))
    .replace(PHONE_NUMBER, (digits) => (POSTCODE.test(digits) ? digits : ' '))
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return /\p{L}/u.test(scrubbed) && scrubbed.length <= LIMITS.placeQuery ? scrubbed : null;
}

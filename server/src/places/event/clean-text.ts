const LINK_OR_ADDRESS =
  /^(?:[a-z][a-z\d+.-]*:\/\/|(?:www\.|sips?:|tel:|mailto:|geo:))|\w@[\w-]+\.\w|\w\.[a-z]{2,}\/|\w\.(?:com|org|net|edu|gov|io|co|de|fr|uk|us|app|info)\b/i;
/** An invitation's dial-in line: "+1 646 555 0100 US (New York)". */
const DIAL_IN = /(?:\+\d[\d ,#*-]{7,40}(?:[A-Z]{2} )?|\bUS )\([^()]{1,30}\)/g;
const ARROW = /[→⇒⇨➔➜➝➞➡⟶►▶✈🛫🛬]|[-=–—]?>/u;

/** Drops links, e-mail addresses and dial-in lines, any of which may hold a town's name. */
export function withoutLinks(text: string): string {
  return text
    .replace(DIAL_IN, ';')
    .replace(/[^\s<>()[\]]+/g, (word) => (LINK_OR_ADDRESS.test(word) ? ';' : word));
}

/** The stops of a journey that is written with arrows; other text is one stop. */
export function stopsOf(text: string): string[] {
  return text
    .replace(/<\/?\w+ ?\/?>|<;>/g, ';')
    .split(ARROW)
    .filter((stop) => /\p{L}/u.test(stop));
}

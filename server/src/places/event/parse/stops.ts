import { scrubLocationText } from '@skykept/core';
import { tableOf } from '../../words/word-list';

/** The town in an invitation's dial-in line: "+1 646 555 0100 US (New York)". */
const DIAL_IN = /(?:\+\d[\d ,#*-]{7,40}(?:[A-Z]{2} )?|\bUS )\([^()]{1,30}\)/g;
/** Too short to be told from a state's code, except as the whole text. */
const INITIALS = tableOf('LA=Los_Angeles SF=San_Francisco DC=Washington KL=Kuala_Lumpur');
const MACHINE_TEXT = /[!-~]{120,}/g;
const MARKUP_OR_TIME_ZONE = /<[^<>-]*>|\b(?:Europe|America|Asia|Africa|Pacific)\/\w+/g;
const CLOSING_PLANE = /[✈🛫🛬]\P{L}{0,9}$/u;
const ARROW = /[→⇒⇨➔➜➝➞➡⟶►▶✈🛫🛬]|[-=–—]?>/u;

/** The stops of a journey that is written with arrows, without links; other text is one stop. */
export function stopsOf(text: string): string[] {
  const plain = [MACHINE_TEXT, DIAL_IN, MARKUP_OR_TIME_ZONE].reduce(
    (rest, noise) => rest.replace(noise, ';'),
    text,
  );
  return (scrubLocationText(plain) ?? '')
    .replace(CLOSING_PLANE, '')
    .split(ARROW)
    .map((stop) => INITIALS.get(stop.trim())?.[0] ?? stop);
}

import { scrubLocationText } from '@skykept/core';
import { tableOf } from '../../words/word-list';

/** The town in an invitation's dial-in line: "+1 646 555 0100 US (New York)". */
const DIAL_IN = /(?:\+\d[\d ,#*-]{7,40}(?:[A-Z]{2} )?|\bUS )\([^()]{1,30}\)/g;
/** Too short to be told from a state's code, except as the whole text. */
const INITIALS = tableOf('LA=Los_Angeles SF=San_Francisco DC=Washington KL=Kuala_Lumpur');
const MARKUP_OR_TIME_ZONE = /<[^<>-]*>|\b(?:Europe|America|Asia|Africa|Pacific)\/\w+/g;
const CLOSING_PLANE = /[✈🛫🛬]\P{L}{0,9}$/u;
const ARROW = /[→⇒⇨➔➜➝➞➡⟶►▶✈🛫🛬]|[-=–—]?>/u;

/** The stops of a journey that is written with arrows, without links; other text is one stop. */
export function stopsOf(text: string): string[] {
  const plain = text.replace(DIAL_IN, ';').replace(MARKUP_OR_TIME_ZONE, ';');
  return (scrubLocationText(plain) ?? '')
    .replace(CLOSING_PLANE, '')
    .split(ARROW)
    .map((stop) => INITIALS.get(stop.trim())?.[0] ?? stop);
}

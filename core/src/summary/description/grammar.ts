import { capitalize } from '../../text/lines';
import {
  LONGEST_DESCRIPTION,
  NOTHING_KNOWN,
  PART_NAMES,
  SKY_ADJECTIVES,
  SKY_NOUNS,
  SKY_TURNS,
  SPANS,
  SPELL_NOUNS,
} from './words';

function anyOf(...choices: string[]): string {
  return `(?:${choices.join('|')})`;
}

const SKY = anyOf(...SKY_ADJECTIVES, ...SKY_NOUNS);
const NOUN = anyOf(...SPELL_NOUNS);
const MORE_NOUNS = `(?:(?:, | and )${NOUN})*`;
const PART = anyOf(...Object.values(PART_NAMES));
const PARTS = `${PART}(?: and ${PART})?`;
const DURING = anyOf(`${PART_NAMES.night}(?: and in the ${PART})?`, `in the ${PARTS}`);
const WHEN = anyOf(DURING, ...Object.values(SPANS));

const CLAUSE = anyOf(
  `${SKY}(?: ${DURING})?`,
  `${anyOf(...SKY_ADJECTIVES)} ${anyOf(PART_NAMES.morning, PART_NAMES.afternoon)}`,
  `${NOUN}${MORE_NOUNS} ${WHEN}`,
  anyOf(`(?:light |heavy )?${PARTS} ${NOUN}`, `an? ${PART} thunderstorm`) + MORE_NOUNS,
);
const NEXT_CLAUSE = anyOf(
  `(?:, then |, with |, | and )${CLAUSE}`,
  `(?:, then |, turning to |, with some | and some )${NOUN}`,
  `(?:, then |, | and )more ${WHEN}`,
  `, with a ${anyOf(...SKY_ADJECTIVES)} ${PART_NAMES.afternoon}`,
  `, ${anyOf(...Object.values(SKY_TURNS))} ${DURING}`,
);
const TOLD = `${CLAUSE}${NEXT_CLAUSE}*`;
const LISTED = `${NOUN}(?:(?:, then |, | and )${NOUN})+`;
const DESCRIPTION = new RegExp(`^${anyOf(TOLD, LISTED)}$`);

/** Whether a line is made wholly of our words, put together and capitalised as we do it. */
export function isGeneratedDescription(line: string): boolean {
  if (line.length > LONGEST_DESCRIPTION) return false;
  const lowered = line.toLowerCase();
  return line === NOTHING_KNOWN || (line === capitalize(lowered) && DESCRIPTION.test(lowered));
}

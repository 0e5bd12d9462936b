import { FAME, NAME_KIND, type NameKind } from '../store/records';
import { foldedWords, joinKey } from '../text/fold';
import type { SourceTown } from './sources';
import { ENGLISH_NAMES, ISLAND_NAMES, OTHER_MAIN_NAMES, ROMANISED_COUNTRIES } from './town-aliases';

export type TownNames = Map<string, { kind: NameKind; words: number }>;

const SHORT_WORD = 4;
/** Machine transliterations ("ke long") and airport codes, which GeoNames lists as names. */
const NOT_A_NAME = /^(?:[a-z][^A-Z\u0080-\uffff]*|[A-Z]{2,4})$/;
/** Bridgeport is listed as "Park City", which is another town's real name. */
const NICKNAME = /^The |City|Town|Capital/;
const DESCRIPTIVE_TAIL =
  /[ -](?:am|an|im|in|ob|bei|auf|vor|aan|op|upon|on|by|under|sur|sous|en|l[eè]s|d|de|del|d[aio]s?|du|sul|nell|nad|pod|na)[ '-].*|-(?:si|shi|gun|ch[oō]|machi|Mont-Blanc)$/;
const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

export function displayName({ name, country }: SourceTown): string {
  const english = ENGLISH_NAMES.get(`${country}:${name}`)?.[0];
  if (english) return english;
  if (!ROMANISED_COUNTRIES.has(country)) return name;
  return name.normalize('NFD').replace(/[\u0300-\u036f]|(?:’|-si|-shi)$/g, '');
}

function shortNames({ name, country }: SourceTown): string[] {
  const bare = name.replace(/ \(.*/, '');
  // Kansas City is never "Kansas", while Cebu City is nearly always "Cebu".
  const withoutCity = country === 'US' ? bare : bare.replace(/ City$/, '');
  return [...bare.split('/'), withoutCity.replace(DESCRIPTIVE_TAIL, '')];
}

function addWords(names: TownNames, words: string[], kind: NameKind): void {
  const key = joinKey(words);
  const known = names.get(key);
  if (key && !known) names.set(key, { kind, words: words.length });
  // Hanoi is also written "Ha Noi".
  if (known && key.length > SHORT_WORD) {
    known.words = Math.max(known.words, words.length);
  }
}

function addTexts(names: TownNames, texts: string[], kind: NameKind): void {
  for (const text of texts) addWords(names, foldedWords(text), kind);
}

function otherMainNames({ name, asciiName, country }: SourceTown, fame: number): string[] {
  const spelledOut = name.replace(/[äöüøå]/gi, (letter) => SPELLED_OUT[letter.toLowerCase()]!);
  const listed = fame >= FAME.famous ? OTHER_MAIN_NAMES.get(`${country}:${name}`) : undefined;
  return [asciiName, spelledOut, ...(listed ?? [])].filter((other) => other !== name);
}

/** Every key by which a town can be found, each with its most trusted kind. */
export function namesOf(town: SourceTown, shown: string, fame: number): TownNames {
  const names: TownNames = new Map();
  const words = foldedWords(town.name);
  const alternates = town.alternates.filter(
    (name) => !NOT_A_NAME.test(name) && (!NICKNAME.test(name) || name.includes(town.asciiName)),
  );
  addWords(names, words, NAME_KIND.main);
  if (shown !== town.name) addTexts(names, [shown], NAME_KIND.main);
  addTexts(names, otherMainNames(town, fame), NAME_KIND.main);
  if (words.length > 1) addTexts(names, shortNames(town), NAME_KIND.short);
  addTexts(names, alternates, NAME_KIND.alternate);
  addTexts(names, ISLAND_NAMES.get(`${town.country}:${town.name}`) ?? [], NAME_KIND.ending);
  for (let start = 1; fame >= FAME.notable && start < words.length; start++) {
    if (words[start]!.length < SHORT_WORD) continue;
    addWords(names, words.slice(start), NAME_KIND.ending);
  }
  return names;
}

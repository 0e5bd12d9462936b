import { keySet } from '../../words/word-list';
import type { ParsedText } from '../parse/parse-text';

/** Words of streets and venues that give a text's language away, under the countries that use it. */
const TELLING_WORDS = Object.entries({
  'FR BE CH CA LU MC': 'rue quai chemin gare mairie musee universite chateau hopital cathedrale',
  'DE AT CH': 'strasse str platz bahnhof hbf hauptbahnhof rathaus messe schloss universitat',
  'IT CH': 'viale corso piazza stazione duomo universita palazzo',
  'PT BR': 'rua praca largo estacao museu universidade',
  'ES MX AR CO CL PE VE EC': 'calle avda carrer paseo estacion catedral universidad ayuntamiento',
  ES: 'parador alcazar',
  'GB IE CA AU NZ ZA': 'centre theatre harbour',
  'GB IE': 'castle minster abbey infirmary racecourse travelodge',
}).map(([countries, words]) => ({ countries: countries.split(' '), words: keySet(words) }));

/** "Gare de Brest" is in France, though the better-known Brest is not. */
export function countriesByLanguage({ tokens }: ParsedText): string[] {
  return TELLING_WORDS.flatMap(({ countries, words }) =>
    tokens.some(({ word }) => words.has(word)) ? countries : [],
  );
}

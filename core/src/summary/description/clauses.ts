import { capitalize } from '../../text/lines';

export interface Clause {
  text: string;
  /** How it follows the clause before: later, at the same time, or with no word between. */
  link: 'then' | 'with' | 'none';
  /** It says itself when it was. */
  timed: boolean;
}

function joint(clause: Clause, previous: Clause, next: Clause | undefined): string {
  if (clause.link === 'none') return ', ';
  if (clause.link === 'with') return previous.link === 'with' ? ' and ' : ', with ';
  if (!clause.timed || next?.link !== 'then') return ', then ';
  // "Overnight rain, morning fog, then sunny" needs only its last "then".
  return previous.timed ? ', ' : ', with ';
}

export function joinClauses(clauses: Clause[]): string {
  const texts = clauses.map((clause, index) => {
    const previous = clauses[index - 1];
    return (previous ? joint(clause, previous, clauses[index + 1]) : '') + clause.text;
  });
  return capitalize(texts.join(''));
}

/** "rain, sleet and snow". */
export function listOf(nouns: string[]): string {
  return [nouns.slice(0, -1).join(', '), nouns.at(-1)].filter(Boolean).join(' and ');
}

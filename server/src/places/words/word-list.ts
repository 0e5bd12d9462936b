import { keyOf } from '../text/fold';

/** Entries are parted by white space; an underscore is a space within an entry. */
export function entriesOf(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replaceAll('_', ' '));
}

export function keySet(list: string): Set<string> {
  return new Set(entriesOf(list).map(keyOf));
}

/** Reads entries of the form `subject=first,second`. */
export function tableOf(list: string): Map<string, string[]> {
  return new Map(
    entriesOf(list).map((entry) => {
      const [subject = '', values = ''] = entry.split('=');
      return [subject, values.split(',')];
    }),
  );
}

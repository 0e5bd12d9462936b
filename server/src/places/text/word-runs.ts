import { joinKey } from './fold';

export interface WordRun {
  start: number;
  /** One past the last word. */
  end: number;
  key: string;
}

/** Every run of up to `longest` neighbouring words, from left to right. */
export function wordRuns(words: string[], longest: number): WordRun[] {
  const runs: WordRun[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + longest); end++) {
      runs.push({ start, end, key: joinKey(words.slice(start, end)) });
    }
  }
  return runs;
}

import { readDays } from './score-summary/read-days';
import type { SourceDay } from './score-summary/read-days';
import { report } from './score-summary/report';
import { scoreDays } from './score-summary/score-days';

const USAGE = 'Usage: npm run score:summary -- FILE.jsonl...\nThe format is in docs/summary.md.';
const BAD_INPUT = 2;

function main(files: string[]): number {
  let days: SourceDay[];
  try {
    if (files.length === 0 || files.includes('--help')) throw new Error(USAGE);
    days = files.flatMap(readDays);
  } catch (error) {
    console.error((error as Error).message);
    return BAD_INPUT;
  }
  return report(scoreDays(days), console.log);
}

process.exitCode = main(process.argv.slice(2));

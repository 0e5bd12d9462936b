import { parseArgs } from 'node:util';
import { askOwnServer, askServer } from './score-places/ask-server';
import { readCases } from './score-places/read-cases';
import { report } from './score-places/report';

const USAGE = `Usage: npm run score:places -- [--url http://127.0.0.1:3000] FILE.jsonl...
The format is in docs/place-search.md.`;
const EXIT = { met: 0, missed: 1, couldNotScore: 2 };

async function main(): Promise<number> {
  const { values, positionals: files } = parseArgs({
    options: { url: { type: 'string' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help || files.length === 0) throw new Error(USAGE);
  const cases = files.flatMap(readCases);
  const answered = await (values.url ? askServer(values.url, cases) : askOwnServer(cases));
  return report(answered, console.log) ? EXIT.met : EXIT.missed;
}

main().then(
  (code) => (process.exitCode = code),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = EXIT.couldNotScore;
  },
);

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { historyOf } from './history';
import { play, shorten } from './play';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '200' },
    jobs: { type: 'string', default: String(availableParallelism()) },
    /** Set on a worker: it plays every `jobs`-th history, from this one. */
    from: { type: 'string' },
  },
});

function wholeNumber(name: keyof typeof values, least: number) {
  const value = Number(values[name]);
  if (Number.isSafeInteger(value) && value >= least) return value;
  console.error(`--${name} must be a whole number, ${least} or more.`);
  return process.exit(2);
}

const seed = wholeNumber('seed', 0);
const runs = wholeNumber('runs', 1);
const jobs = Math.min(wholeNumber('jobs', 1), runs);

async function work(from: number) {
  for (let run = from; run < runs; run += jobs) {
    const history = historyOf(seed, run);
    const broken = await play(history);
    if (run > 0 && run % 1000 === 0) console.log(`${run} of ${runs}`);
    if (broken === null) continue;

    const { steps, ...setting } = await shorten(history);
    console.error(
      `\nSeed ${seed}, history ${run}: ${(await play({ ...setting, steps })) ?? broken}`,
    );
    console.error([setting, ...steps].map((line) => `  ${JSON.stringify(line)}`).join('\n'));
    process.exit(1);
  }
}

async function lead() {
  const workers = Array.from({ length: jobs }, (_, from) =>
    fork(__filename, [...process.argv.slice(2), `--from=${from}`]),
  );
  const exits = await Promise.all(workers.map((worker) => once(worker, 'exit')));
  if (exits.some(([code]) => code !== 0)) process.exit(1);
  console.log(`${runs} histories from seed ${seed}: no promise was broken.`);
}

void (values.from === undefined ? lead() : work(wholeNumber('from', 0)));

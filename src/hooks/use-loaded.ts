import { useEffect, useState } from 'react';

import { failureSentence } from './failure-sentence';

type Outcome<Value> = { status: 'ready'; value: Value } | { status: 'failed'; message: string };

export type Loaded<Value> = (Outcome<Value> | { status: 'loading' }) & { reload(): void };

interface Settled<Value> {
  load: () => Promise<Value>;
  attempt: number;
  outcome: Outcome<Value>;
}

/** Loads again whenever `load` is a new function. A reply to an earlier one is dropped. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<Settled<Value> | null>(null);

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setSettled({ load, attempt, outcome: { status: 'ready', value } }),
      (error: unknown) => {
        const message = failureSentence(error);
        if (wanted) setSettled({ load, attempt, outcome: { status: 'failed', message } });
      },
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);

  const current = settled?.load === load && settled.attempt === attempt;
  return {
    ...(current ? settled.outcome : { status: 'loading' }),
    reload: () => setAttempt(attempt + 1),
  };
}

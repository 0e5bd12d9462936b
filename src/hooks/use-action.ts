import { isFailure } from '@skykept/core';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { notify } from '@/components/notices/notify';

import { failureSentence } from './failure-sentence';

export interface Action {
  /** Never rejects, and ignores a second tap while the first is at work. */
  run(work: () => Promise<unknown>): Promise<void>;
  busy: boolean;
}

/** Runs what the user asked for. This is the one place where a missing subscription opens the Paywall. */
export function useAction(onFailure: (sentence: string) => void = notify.problem): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      if (isFailure(error, 'subscription')) router.navigate('/paywall');
      else onFailure(failureSentence(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}

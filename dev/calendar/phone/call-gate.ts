const WRITES = [
  'createCalendar',
  'deleteCalendar',
  'createEvent',
  'updateEvent',
  'deleteEvent',
] as const;

export type CallName =
  | (typeof WRITES)[number]
  | 'getPermissions'
  | 'requestPermissions'
  | 'getCalendars'
  | 'getCalendar'
  | 'listEvents'
  | 'getEvent';

export interface Call {
  name: CallName;
  write: boolean;
}

/** A hook fails a call by throwing, and delays it by waiting. `after` runs once it took effect. */
export interface CallHooks {
  before?(call: Call): unknown;
  after?(call: Call): unknown;
}

export interface CallCounts {
  calls: number;
  writes: number;
  byName: Partial<Record<CallName, number>>;
}

export interface CallControls {
  counts(): CallCounts;
  resetCounts(): void;
  /** Gives the function that takes the hooks away again. */
  intercept(hooks: CallHooks): () => void;
}

/** Every native call passes through here. */
export interface CallGate extends CallControls {
  run<Result>(name: CallName, effect: () => Result | Promise<Result>): Promise<Result>;
}

export function createCallGate(): CallGate {
  const interceptors = new Set<CallHooks>();
  let counts: CallCounts = { calls: 0, writes: 0, byName: {} };

  return {
    counts: () => ({ ...counts, byName: { ...counts.byName } }),
    resetCounts: () => {
      counts = { calls: 0, writes: 0, byName: {} };
    },
    intercept: (hooks) => {
      interceptors.add(hooks);
      return () => interceptors.delete(hooks);
    },
    run: async (name, effect) => {
      const call = { name, write: WRITES.some((write) => write === name) };
      for (const hooks of interceptors) await hooks.before?.(call);
      counts.calls += 1;
      counts.writes += Number(call.write);
      counts.byName[name] = (counts.byName[name] ?? 0) + 1;
      const result = await effect();
      for (const hooks of interceptors) await hooks.after?.(call);
      return result;
    },
  };
}

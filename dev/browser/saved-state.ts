const QUIET_MS = 1_000;

const keyOf = (name: string): string => `skykept.dev.${name}`;

export function loadState<State>(name: string): State | undefined {
  const text = localStorage.getItem(keyOf(name));
  return text ? JSON.parse(text) : undefined;
}

/** Gives a function to call on each change. A burst of changes is saved once, and before a reload. */
export function stateSaver(name: string, current: () => unknown): () => void {
  let unsaved = false;
  let timer: number | undefined;
  const save = (): void => {
    if (unsaved) localStorage.setItem(keyOf(name), JSON.stringify(current()));
    unsaved = false;
  };
  window.addEventListener('pagehide', save);
  return () => {
    window.clearTimeout(timer);
    timer = window.setTimeout(save, QUIET_MS);
    unsaved = true;
  };
}

export function replaceAllState(name: string, state: unknown): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(keyOf(''))) localStorage.removeItem(key);
  }
  localStorage.setItem(keyOf(name), JSON.stringify(state));
}

export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function sortKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => compareText(a, b)));
}

/** A fixed order of plain data that ignores the order of its keys. */
export function compareContent(first: unknown, second: unknown): number {
  return compareText(JSON.stringify(first, sortKeys), JSON.stringify(second, sortKeys));
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function sameContent(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isRecord(first) || !isRecord(second)) return false;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => sameContent(first[key], second[key]))
  );
}

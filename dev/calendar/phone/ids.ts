import type { PhoneData } from '../world-data';

/** One phone's own names for the world's calendars or events. */
export interface Ids {
  idOf(key: string): string;
  keyOf(id: string): string | undefined;
  renumber(): void;
}

/** iOS: ids that are never used twice, and that a resync discards. */
export function opaqueIds(phone: PhoneData): Ids {
  const prefix = (): string => `${phone.name}:${phone.resyncs}:`;
  return {
    idOf: (key) => prefix() + key,
    keyOf: (id) => (id.startsWith(prefix()) ? id.slice(prefix().length) : undefined),
    renumber: () => {
      phone.resyncs += 1;
    },
  };
}

/** Android: row numbers. The last is used again once it is free, and a resync deals them all anew. */
export function rowIds(rows: string[], exists: (key: string) => boolean): Ids {
  const positions = new Map(rows.map((key, index) => [key, index + 1]));
  const append = (key: string): number => {
    while (rows.length > 0 && !exists(rows.at(-1) ?? '')) positions.delete(rows.pop() ?? '');
    positions.set(key, rows.push(key));
    return rows.length;
  };
  return {
    idOf: (key) => String(positions.get(key) ?? append(key)),
    keyOf: (id) => {
      if (!/^\d+$/.test(id)) throw new Error(`NumberFormatException: For input string: "${id}"`);
      return rows[Number(id) - 1];
    },
    renumber: () => {
      const live = rows.splice(0).filter(exists);
      // Each takes its neighbour's number; a lone one moves past an empty row.
      rows.push(...(live.length === 1 ? [''] : live.slice(1)), ...live.slice(0, 1));
      positions.clear();
      rows.forEach((key, index) => positions.set(key, index + 1));
    },
  };
}

import { LRUCache } from 'lru-cache';
import { LessThanOrEqual } from 'typeorm';
import type { Context } from '../context';
import { CachedDays } from '../database/entities';
import type { CachedDay } from '../database/entities';

/** About 12,000 place-days. */
const MEMORY_BYTES = 32_000_000;

export type DayKey = Pick<CachedDay, 'place' | 'date'>;
export type ReadDay = Omit<CachedDay, keyof DayKey>;
type Read = () => Promise<ReadDay | null>;

/** Answers from memory, then from the database, and only then calls `read`. */
export type DayCache = (key: DayKey, read: Read) => Promise<ReadDay | null>;

function isFresh({ expiresAt }: ReadDay, at: number): boolean {
  return expiresAt === null || at < expiresAt;
}

export function createDayCache(
  { database, now }: Context,
  memoryBytes: number = MEMORY_BYTES,
): DayCache {
  const underWay = new Map<string, Promise<ReadDay | null>>();
  const memory = new LRUCache<string, ReadDay>({
    maxSize: memoryBytes,
    sizeCalculation: (day) => day.hoursJson.length,
  });

  async function load({ place, date }: DayKey, read: Read): Promise<ReadDay | null> {
    const [stored] = await database.read<ReadDay[]>(
      (manager) => manager.sql`
        SELECT ends_at AS "endsAt", read_at AS "readAt", expires_at AS "expiresAt",
          hours AS "hoursJson"
        FROM weather_days WHERE place = ${place} AND date = ${date}`,
    );
    if (stored && isFresh(stored, now())) return stored;

    const day = await read();
    if (day) {
      await database.write((manager) =>
        manager.upsert(CachedDays, { place, date, ...day }, ['place', 'date']),
      );
    }
    return day;
  }

  return async function get(key, read): Promise<ReadDay | null> {
    const name = `${key.place}/${key.date}`;
    const askedAt = now();
    const remembered = memory.get(name);
    if (remembered && isFresh(remembered, askedAt)) return remembered;

    const joined = underWay.get(name);
    if (joined) {
      // That read may have begun before the day ended, and this request after.
      const day = await joined;
      return day && !isFresh(day, askedAt) ? get(key, read) : day;
    }

    const loading = load(key, read).finally(() => underWay.delete(name));
    underWay.set(name, loading);
    const day = await loading;
    if (day) memory.set(name, day);
    return day;
  };
}

export async function eraseExpiredWeather({ database, now }: Context): Promise<void> {
  await database.write((manager) =>
    manager.delete(CachedDays, { expiresAt: LessThanOrEqual(now()) }),
  );
}

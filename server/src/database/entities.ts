import type { IsoDate } from '@skykept/core';
import { EntitySchema } from 'typeorm';

// Every time is stored as milliseconds since the epoch, which both databases treat alike.

export interface Log {
  id: string;
  /** Replaced after a restore, so that phones see a new log. */
  generation: string;
  /** The newest entry's time of arrival. */
  lastArrival: number;
  rowCount: number;
  byteCount: number;
  /** When a device last left, until housekeeping has checked that another remains. */
  leftAt: number | null;
}

export const Logs = new EntitySchema<Log>({
  name: 'logs',
  columns: {
    id: { type: 'text', primary: true },
    generation: { type: 'text' },
    lastArrival: { type: 'bigint', name: 'last_arrival' },
    rowCount: { type: 'integer', name: 'row_count' },
    byteCount: { type: 'bigint', name: 'byte_count' },
    leftAt: { type: 'bigint', name: 'left_at', nullable: true },
  },
});

export interface Device {
  tokenHash: string;
  logId: string;
}

export const Devices = new EntitySchema<Device>({
  name: 'devices',
  columns: {
    tokenHash: { type: 'text', name: 'token_hash', primary: true },
    logId: { type: 'text', name: 'log_id' },
  },
});

export interface LinkCode {
  codeHash: string;
  /** The device that shows the code. */
  tokenHash: string;
  expiresAt: number;
}

export const LinkCodes = new EntitySchema<LinkCode>({
  name: 'link_codes',
  columns: {
    codeHash: { type: 'text', name: 'code_hash', primary: true },
    tokenHash: { type: 'text', name: 'token_hash' },
    expiresAt: { type: 'bigint', name: 'expires_at' },
  },
});

export type EntryKind = 'settings' | 'location' | 'day';

/** One synced row of a log. One table holds every kind, so that one cursor orders them all. */
export interface Entry {
  logId: string;
  kind: EntryKind;
  /** A day's date or a location's id. Empty for the settings. */
  name: string;
  version: string;
  /** Unique within the log, and rising in the order of commits. */
  arrivedAt: number;
  byteCount: number;
  json: string;
}

export const Entries = new EntitySchema<Entry>({
  name: 'entries',
  columns: {
    logId: { type: 'text', name: 'log_id', primary: true },
    kind: { type: 'text', primary: true },
    name: { type: 'text', primary: true },
    version: { type: 'text' },
    arrivedAt: { type: 'bigint', name: 'arrived_at' },
    byteCount: { type: 'integer', name: 'byte_count' },
    json: { type: 'text', name: 'body' },
  },
});

export interface CachedDay {
  place: string;
  date: IsoDate;
  /** When the date ends at the place. */
  endsAt: number;
  readAt: number;
  /** Null for a finished and complete day, which is kept for good. */
  expiresAt: number | null;
  hoursJson: string;
}

export const CachedDays = new EntitySchema<CachedDay>({
  name: 'weather_days',
  columns: {
    place: { type: 'text', primary: true },
    date: { type: 'text', primary: true },
    endsAt: { type: 'bigint', name: 'ends_at' },
    readAt: { type: 'bigint', name: 'read_at' },
    expiresAt: { type: 'bigint', name: 'expires_at', nullable: true },
    hoursJson: { type: 'text', name: 'hours' },
  },
});

export const ENTITIES = [Logs, Devices, LinkCodes, Entries, CachedDays];

import type { Coordinates, IsoDate } from '@skykept/core';

export interface PlaceDate extends Coordinates {
  date: IsoDate;
}

export interface WeatherReply {
  /** `WeatherHour[]`, kept as text so that a cached day is sent without being parsed. */
  hoursJson: string;
  /** When the engine was asked, in epoch milliseconds. Absent if there was no engine. */
  readAt?: number;
}

/** Resolves to null when there is no data, and rejects when it could not find out. */
export type WeatherSource = (wanted: PlaceDate) => Promise<WeatherReply | null>;

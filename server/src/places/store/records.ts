import type { Coordinates } from '@skykept/core';

type Flag = 0 | 1;

export interface Town extends Coordinates {
  id: number;
  name: string;
  /** Country, region and county codes, such as `US.TX.277`. */
  area: string;
  timezone: string;
  population: number;
  /** How well known it is: about 3 for a hamlet and 10 for London. */
  fame: number;
  isDistrict: Flag;
}

/** Levels of fame: roughly a market town or resort, a county town, and a city known abroad. */
export const FAME = { known: 4.8, notable: 6.2, famous: 7.2 } as const;

/** For Frankfurt am Main: itself, "Frankfurt", "Francfort" and "Main". */
export const NAME_KIND = { main: 0, short: 1, alternate: 2, ending: 3 } as const;
export type NameKind = (typeof NAME_KIND)[keyof typeof NAME_KIND];

/** The fame that a town gives up when found by each kind of name. */
export const NAME_COST: Record<NameKind, number> = { 0: 0, 1: 0.4, 2: 1.3, 3: 3.2 };

export interface NamedTown extends Town {
  key: string;
  kind: NameKind;
  /** How many words the name is written in. */
  words: number;
}

/** A country, region or county. */
export interface NamedArea {
  key: string;
  /** The start of its towns' `area`. */
  path: string;
  isCode: Flag;
  /** The name is of some part of `path`, and the data does not say which. */
  isRough: Flag;
  population: number;
  chiefTown: number;
}

/** A `nickname` means the airport even alone ("Heathrow"); a `part` of its name does not. */
export type AirportNameKind = 'code' | 'nickname' | 'part';

/** The town that an airport serves. */
export interface AirportTown extends Town {
  key: string;
  kind: AirportNameKind;
  isLarge: Flag;
}

export function countryOf(path: string): string {
  return path.slice(0, 2);
}

export function regionOf(path: string): string {
  return path.split('.', 2).join('.');
}

/** 0 for a country, 1 for a region, 2 for a county. */
export function depthOf(path: string): number {
  return path.split('.').length - 1;
}

export function liesIn(town: Town, path: string): boolean {
  return `${town.area}.`.startsWith(`${path}.`);
}

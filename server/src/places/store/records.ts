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

/** Levels of fame: roughly a village, a resort, a county town, a city and a world city. */
export const FAME = { village: 4, known: 4.8, notable: 6.2, famous: 7.2, worldwide: 8.8 } as const;

/** From the most trusted kind of name to the least. */
export const NAME_KIND = {
  main: 0,
  /** "Jerez" for Jerez de la Frontera. */
  short: 1,
  /** "Mailand" for Milan. */
  alternate: 2,
  /** An alternate that is another town's own name: "Atenas" for Athens. */
  contested: 3,
  /** The same, but nothing like the main name, and so mostly an old one: "Sion" for Jerusalem. */
  former: 4,
  /** "Janeiro". Only the search box uses these. */
  ending: 5,
} as const;
export type NameKind = (typeof NAME_KIND)[keyof typeof NAME_KIND];

/** The fame that a town gives up when found by each kind of name. */
export const NAME_COST: Record<NameKind, number> = {
  [NAME_KIND.main]: 0,
  [NAME_KIND.short]: 0.6,
  [NAME_KIND.alternate]: 1.3,
  [NAME_KIND.contested]: 2.9,
  [NAME_KIND.former]: 2.9,
  [NAME_KIND.ending]: 3.2,
};

/** However great a city, it gives way to a fair-sized town whose own name this is. */
const MOST_FAME: Partial<Record<NameKind, number>> = {
  [NAME_KIND.contested]: 5.8,
  [NAME_KIND.former]: 4.3,
};

export interface NamedTown extends Town {
  key: string;
  kind: NameKind;
  /** How many words the name is written in. */
  words: number;
}

/** A country, region or county, with the coordinates of its best-known town. */
export interface NamedArea extends Coordinates {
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

/** How well a town is known by the name that found it. */
export function fameByName({ fame, kind }: NamedTown): number {
  return Math.min(fame - NAME_COST[kind], MOST_FAME[kind] ?? Infinity);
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
  return town.area.startsWith(path) && (town.area[path.length] ?? '.') === '.';
}

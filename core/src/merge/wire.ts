import type { IsoDate } from '../dates/calendar-dates';
import type { Instant } from '../dates/instants';
import { stampsAt } from '../model/day';
import type { Day, DayState, DayVersion, DeletedDay } from '../model/day';
import type { SavedLocation } from '../model/place';
import type { Settings } from '../model/settings';
import type { DayWeather } from '../model/weather';

type RequiredOnWire = 'locationId' | 'source' | 'showLocation' | 'userNote' | 'updatedAt';
type OptionalWeather = 'precipProb' | 'precipMm' | 'gustKph' | 'segments' | 'allSnow' | 'sample';

/** A day as the API carries it: flat. One with no weather has no emoji and null temperatures. */
export interface WireDay
  extends
    Pick<Day, RequiredOnWire>,
    Partial<Omit<Day, RequiredOnWire | 'date' | 'weather'>>,
    Partial<Pick<DayWeather, OptionalWeather>> {
  date: IsoDate;
  emojis: string[];
  highC: number | null;
  lowC: number | null;
  description: string;
  hoursAvailable: number;
  /** Other clients may send it. Ours works it out on each phone. */
  state?: DayState;
}

/** `version` is the server's opaque name for one stored state of a row. */
export type Versioned<Row> = Row & { version: string };

export interface SyncPage {
  settings: Versioned<Settings> | null;
  locations: Versioned<SavedLocation>[];
  days: Versioned<WireDay | DeletedDay>[];
  cursor: Instant;
  more: boolean;
  /** Changes when the token joins or leaves a log, which makes older cursors and versions void. */
  logId: string;
  /** How many tokens share the log. */
  devices: number;
}

const NO_WEATHER = { emojis: [], highC: null, lowC: null, description: '', hoursAvailable: 0 };

export function dayToWire({ weather, ...day }: Day): WireDay {
  return { ...day, ...(weather ?? NO_WEATHER) };
}

function weatherFromWire(wire: WireDay): DayWeather | null {
  if (wire.highC === null || wire.lowC === null) return null;
  return {
    emojis: wire.emojis,
    highC: wire.highC,
    lowC: wire.lowC,
    precipProb: wire.precipProb ?? null,
    precipMm: wire.precipMm ?? null,
    gustKph: wire.gustKph ?? null,
    description: wire.description,
    hoursAvailable: wire.hoursAvailable,
    segments: wire.segments ?? [],
    allSnow: wire.allSnow ?? false,
    sample: wire.sample ?? false,
  };
}

export function dayFromWire(wire: WireDay | DeletedDay): DayVersion {
  const { date, updatedAt } = wire;
  if ('deleted' in wire) return { date, deleted: true, updatedAt };
  return {
    date,
    locationId: wire.locationId,
    placeName: wire.placeName ?? null,
    placeReason: wire.placeReason ?? 'unknown',
    placeUnsettled: wire.placeUnsettled ?? false,
    showLocation: wire.showLocation,
    source: wire.source,
    weather: weatherFromWire(wire),
    fetchedAt: wire.fetchedAt ?? null,
    final: wire.final ?? false,
    readBack: wire.readBack ?? false,
    userNote: wire.userNote,
    editedAt: wire.editedAt ?? stampsAt(updatedAt),
    updatedAt,
  };
}

import { hash } from 'node:crypto';
import { localDay } from '@server/weather/local-day';
import type { PlaceDate } from '@server/weather/weather-source';
import { DAY_MS, HOUR_MS, iconOf, locationIdOf } from '@skykept/core';
import type { Condition, Coordinates, WeatherHour } from '@skykept/core';

const TURN = 2 * Math.PI;
const DEGREE = TURN / 360;
const YEAR_DAYS = 365.2425;
const LONGEST_DAY = 171;
const WARMEST_DAY = 200;
const WARMEST_HOUR = 15;
/** The gloom above which something falls. */
const WET = 0.66;

/** From 0 to 1, drifting smoothly to a new value every `periodHours`. */
function drift(seed: string, epochMs: number, periodHours: number): number {
  const position = epochMs / HOUR_MS / periodHours;
  const step = Math.floor(position);
  const valueAt = (index: number): number =>
    parseInt(hash('sha1', `${seed}/${periodHours}/${index}`).slice(0, 4), 16) / 0xffff;
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return valueAt(step) * (1 - blend) + valueAt(step + 1) * blend;
}

/** 1 on the given day of the year, and -1 half a year from it. */
function season(epochMs: number, peakDay: number): number {
  return Math.cos((TURN * (epochMs / DAY_MS - peakDay)) / YEAR_DAYS);
}

/** 1 at the given hour of solar time, and -1 twelve hours from it. */
function timeOfDay(epochMs: number, longitude: number, peakHour: number): number {
  return Math.cos((TURN * (epochMs / HOUR_MS + longitude / 15 - peakHour)) / 24);
}

function isSunUp({ latitude, longitude }: Coordinates, epochMs: number): boolean {
  const declination = 23.44 * DEGREE * season(epochMs, LONGEST_DAY);
  return timeOfDay(epochMs, longitude, 12) > -Math.tan(latitude * DEGREE) * Math.tan(declination);
}

function usualTemperature({ latitude, longitude }: Coordinates, epochMs: number): number {
  const yearlyMean = 27 - 0.0062 * latitude ** 2;
  const seasonal = 0.18 * latitude * season(epochMs, WARMEST_DAY);
  return yearlyMean + seasonal + 3.5 * timeOfDay(epochMs, longitude, WARMEST_HOUR);
}

function wetCondition(precipMm: number, tempC: number): Condition {
  if (tempC < 0) return 'snow';
  if (tempC < 1) return 'sleet';
  if (precipMm > 2 && tempC > 20) return 'thunderstorm';
  return precipMm < 0.5 ? 'drizzle' : 'rain';
}

function dryCondition(gloom: number, calmDawn: boolean): Condition {
  if (gloom < 0.36) return 'clear';
  if (gloom < 0.44) return 'mostly-clear';
  if (calmDawn) return 'fog';
  return gloom < 0.55 ? 'partly-cloudy' : 'cloudy';
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10 || 0;
}

function cannedHour(place: Coordinates, epochMs: number): Omit<WeatherHour, 'time'> {
  const vary = (what: string, periodHours: number): number =>
    drift(`${locationIdOf(place)}/${what}`, epochMs, periodHours);

  const gloom = 0.6 * vary('gloom', 31) + 0.4 * vary('gloom', 7);
  const wind = vary('wind', 17);
  const tempC = toTenths(usualTemperature(place, epochMs) + 8 * (vary('warmth', 53) - 0.5));
  const precipMm = gloom > WET ? toTenths(0.1 + 9 * (gloom - WET)) : 0;
  const calmDawn = wind < 0.15 && timeOfDay(epochMs, place.longitude, 6) > 0.5;
  const condition = precipMm > 0 ? wetCondition(precipMm, tempC) : dryCondition(gloom, calmDawn);
  return {
    tempC,
    icon: iconOf(condition, isSunUp(place, epochMs)),
    precipProb: Math.round(Math.min(100, Math.max(0, 40 + 300 * (gloom - WET)))),
    precipMm,
    gustKph: toTenths(6 + 55 * wind * gloom),
  };
}

/** Invented hours: a pure function of place and date, plausible for latitude and season. */
export function cannedHours(wanted: PlaceDate, zone: string): WeatherHour[] {
  return localDay(wanted.date, zone).hours.map(({ time, epochMs }) => ({
    time,
    ...cannedHour(wanted, epochMs),
    sample: true,
  }));
}

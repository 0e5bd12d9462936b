import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@server/http/refusal';
import type { Gazetteer } from '@server/places';
import type { PlaceDate, WeatherSource } from '@server/weather/weather-source';
import { locationIdOf } from '@skykept/core';
import type { Coordinates, Instant, IsoDate, WeatherHour } from '@skykept/core';
import { cannedHours } from './canned-weather';

/** A part left out matches anything. */
export interface Match {
  place?: Coordinates;
  date?: IsoDate;
}

export interface Script {
  /** The reply, or a change to the canned one. No hours at all gives 404 "No data". */
  hours?: WeatherHour[] | ((canned: WeatherHour[], wanted: PlaceDate) => WeatherHour[]);
  /** Values laid over every hour. */
  each?: Partial<WeatherHour>;
  /** Answers with this status instead. */
  fail?: number;
  /** Holds the reply for this many milliseconds, or until the promise resolves. */
  delay?: number | Promise<unknown>;
  /** Sent as Weather-As-Of. */
  asOf?: Instant;
  /** The script lapses after this many requests. */
  times?: number;
}

export interface ScriptedWeather {
  source: WeatherSource;
  /** The newest script that matches a request answers it. */
  script(match: Match, script: Script): void;
  /** Every request so far, oldest first. */
  calls: PlaceDate[];
  count(match?: Match): number;
  /** Forgets scripts and calls. */
  reset(): void;
}

function matches({ place, date }: Match, wanted: PlaceDate): boolean {
  return (
    (!date || date === wanted.date) && (!place || locationIdOf(place) === locationIdOf(wanted))
  );
}

/** The canned weather under a test's control. Unless `sample`, it passes for real weather. */
export function createScriptedWeather(gazetteer: Gazetteer, sample: boolean): ScriptedWeather {
  const scripts: { match: Match; script: Script; usesLeft: number }[] = [];
  const calls: PlaceDate[] = [];

  function takeScript(wanted: PlaceDate): Script {
    const found = scripts.findLast(({ match, usesLeft }) => usesLeft > 0 && matches(match, wanted));
    if (found) found.usesLeft -= 1;
    return found?.script ?? {};
  }

  function hoursFor(wanted: PlaceDate, { hours = (canned) => canned }: Script): WeatherHour[] {
    if (Array.isArray(hours)) return hours;
    const canned = cannedHours(wanted, gazetteer.timezoneAt(wanted.latitude, wanted.longitude));
    return hours(sample ? canned : canned.map(({ sample: _sample, ...hour }) => hour), wanted);
  }

  const source: WeatherSource = async (wanted) => {
    calls.push(wanted);
    const script = takeScript(wanted);
    const { delay, fail, each, asOf } = script;
    await (typeof delay === 'number' ? sleep(delay, undefined, { ref: false }) : delay);
    if (fail === 404) return null;
    if (fail) throw new Refusal(fail, 'The weather engine could not be reached.');

    const hours = hoursFor(wanted, script).map((hour) => ({ ...hour, ...each }));
    if (hours.length === 0) return null;
    return { hoursJson: JSON.stringify(hours), readAt: asOf ? Date.parse(asOf) : undefined };
  };

  return {
    source,
    calls,
    script(match, script) {
      scripts.push({ match, script, usesLeft: script.times ?? Infinity });
    },
    count: (match = {}) => calls.filter((wanted) => matches(match, wanted)).length,
    reset() {
      scripts.length = 0;
      calls.length = 0;
    },
  };
}

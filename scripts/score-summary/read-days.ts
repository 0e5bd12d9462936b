import { readFileSync } from 'node:fs';

import { iconOf } from '@skykept/core';
import type { WeatherHour } from '@skykept/core';
import { z } from 'zod';

import { conditionOfWmo } from '@server/weather/wmo-codes';

/** Data tools write "2027-01-07 06:00:00+0100" for the same time. */
const timeSchema = z
  .string()
  .transform((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'expected a time like 2027-01-07T06:00:00+01:00' }));

const hourSchema = z
  .object({
    time: timeSchema,
    tempC: z.number(),
    wmo: z.int().nullable(),
    isDay: z.boolean().nullable().default(null),
    precipProb: z.number().min(0).max(100).nullable().default(null),
    precipMm: z.number().min(0),
    gustKph: z.number().min(0).nullable().default(null),
  })
  .transform(({ wmo, isDay, ...hour }): WeatherHour => {
    const condition = wmo === null ? null : conditionOfWmo(wmo);
    return { ...hour, icon: condition ? iconOf(condition, isDay) : 'unknown' };
  });

const daySchema = z.object({
  hours: z
    .array(hourSchema)
    .min(1, 'a day needs at least one hour')
    .refine(
      (hours) => new Set(hours.map(({ time }) => time.slice(0, 10))).size <= 1,
      "they must all fall on one date, in the place's own offset",
    ),
});

export interface SourceDay {
  /** "file:line". */
  source: string;
  hours: WeatherHour[];
}

function parseHours(line: string): WeatherHour[] {
  const { data, error } = daySchema.safeParse(JSON.parse(line));
  if (data) return data.hours;
  const [issue] = error.issues;
  throw new Error([issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

function at<Result>(source: string, read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    const lead = cause instanceof SyntaxError ? 'not a line of JSON: ' : '';
    throw new Error(`${source}: ${lead}${(cause as Error).message}`, { cause });
  }
}

/** Reads a JSON Lines file in UTF-8, one place-day a line. Errors name the file and the line. */
export function readDays(file: string): SourceDay[] {
  const text = at(file, () => new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  const days = text.split(/\r\n?|\n/).flatMap((line, index) => {
    const source = `${file}:${index + 1}`;
    return line.trim() ? { source, hours: at(source, () => parseHours(line)) } : [];
  });
  if (days.length === 0) throw new Error(`${file}: it holds no days`);
  return days;
}

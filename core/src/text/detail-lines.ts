import type { PrecipUnit, TextPreferences } from '../model/settings';
import type { DayWeather } from '../model/weather';
import { comparable } from './lines';
import { gustUnitOf, toMetric } from './units/conversions';
import type { GustUnit } from './units/conversions';
import { formatAmount, traceMm, wholeNumber } from './units/format';

export const SAMPLE_LINE = 'Sample weather';

const LIKELY_FROM_PERCENT = 20;
const BREEZY_FROM_KPH = 30;

type Precipitation = Pick<DayWeather, 'precipProb' | 'precipMm' | 'allSnow'>;
type Wind = Pick<DayWeather, 'gustKph'>;
export type Detail = Precipitation | Wind | Pick<DayWeather, 'sample'>;

/** "Rain 70%, 5 mm", or null when it is switched off or not worth a line. */
export function precipLine(
  { precipProb, precipMm, allSnow }: Precipitation,
  prefs: Pick<TextPreferences, 'includePrecip' | 'precipUnit'>,
): string | null {
  const expected = (precipProb ?? 0) >= LIKELY_FROM_PERCENT || (precipMm ?? 0) > 0;
  if (!prefs.includePrecip || !expected) return null;
  const figures: string[] = [];
  if (precipProb !== null) figures.push(`${wholeNumber(precipProb, '%')}%`);
  if (precipMm)
    figures.push(formatAmount(precipMm, prefs.precipUnit) + (allSnow ? ' as water' : ''));
  return `${allSnow ? 'Snow' : 'Rain'} ${figures.join(', ')}`;
}

/** "Gusts 45 km/h", or null when it is switched off or the day was not breezy. */
export function gustLine(
  { gustKph }: Wind,
  prefs: Pick<TextPreferences, 'includeWind' | 'precipUnit'>,
): string | null {
  if (!prefs.includeWind || gustKph === null || gustKph < BREEZY_FROM_KPH) return null;
  const unit = gustUnitOf(prefs.precipUnit);
  return `Gusts ${wholeNumber(gustKph, unit)} ${unit}`;
}

const PRECIP_LINE = /^(Rain|Snow) (?:(100|\d\d?)%)?(?:, )?(?:(<)?(\d+(?:\.\d+)?) (mm|in))?/;
const GUST_LINE = /^Gusts (\d+) (km\/h|mph)$/;

function readPrecipLine(line: string): Precipitation | null {
  const [, kind, chance, trace, amount, unit = 'mm'] = PRECIP_LINE.exec(line) ?? [];
  const precipUnit = unit as PrecipUnit;
  const shownMm = amount ? toMetric(Number(amount), precipUnit) : null;
  const read = {
    precipProb: chance ? Number(chance) : null,
    precipMm: trace ? traceMm(precipUnit) : shownMm,
    allSnow: kind === 'Snow',
  };
  return precipLine(read, { includePrecip: true, precipUnit }) === line ? read : null;
}

function readGustLine(line: string): Wind | null {
  const [, speed, unit] = GUST_LINE.exec(line) ?? [];
  if (!speed) return null;
  const read = { gustKph: toMetric(Number(speed), unit as GustUnit) };
  const precipUnit = unit === 'mph' ? 'in' : 'mm';
  return gustLine(read, { includeWind: true, precipUnit }) === line ? read : null;
}

/**
 * What a rain, snow, gust or sample line shows. A line is ours only if those values print it
 * again: "Gusts 5 km/h" was typed by someone, and would vanish at the next rewrite.
 */
export function readDetailLine(text: string): Detail | null {
  const line = comparable(text);
  return line === SAMPLE_LINE ? { sample: true } : (readPrecipLine(line) ?? readGustLine(line));
}

import { sameContent } from '../../merge/content';
import type { Units } from '../../model/settings';
import type { DaySegment, DayWeather } from '../../model/weather';
import { emojiOf } from '../../summary/emoji';
import { oneLine } from '../lines';
import { gustUnitOf } from '../units/conversions';
import { formatTemperature } from '../units/format';
import { toCustomFields } from './custom-fields';
import type { CustomErrors, CustomFields } from './custom-fields';
import { weatherErrors } from './limit-errors';
import { parseTypedNumber } from './typed-number';

export type ParsedCustomFields = { weather: DayWeather } | { errors: CustomErrors };

type Figure = 'highC' | 'lowC' | 'precipProb' | 'precipMm' | 'gustKph';
type Values = Pick<DayWeather, Figure | 'emojis' | 'description'>;

const SNOW_EMOJI = emojiOf('snow', false);
const OTHER_WET_EMOJIS = (['drizzle', 'rain', 'sleet', 'thunderstorm'] as const).map((condition) =>
  emojiOf(condition, false),
);

/** A field that still shows what the form put there keeps its stored value, unrounded. */
function readValues(
  fields: CustomFields,
  original: DayWeather | null,
  units: Units,
): { values: Values; errors: CustomErrors } {
  const shown = toCustomFields(original, units);
  const errors: CustomErrors = {};
  const [highC, lowC, precipProb = null, precipMm = null, gustKph = null] = (
    [
      ['high', 'highC', units.tempUnit],
      ['low', 'lowC', units.tempUnit],
      ['precipProb', 'precipProb', '%'],
      ['precipAmount', 'precipMm', units.precipUnit],
      ['gust', 'gustKph', gustUnitOf(units.precipUnit)],
    ] as const
  ).map(([field, figure, unit]) => {
    if (original && fields[field].trim() === shown[field]) return original[figure];
    const typed = parseTypedNumber(fields[field], unit);
    if ('metric' in typed) return typed.metric;
    errors[field] = typed.error;
    return null;
  });
  if (highC === null) errors.high ??= 'Enter the high.';
  if (lowC === null) errors.low ??= 'Enter the low.';
  const untouched = fields.description === shown.description;
  const values = {
    emojis: [...fields.emojis],
    highC: highC ?? NaN,
    lowC: lowC ?? NaN,
    precipProb,
    precipMm,
    gustKph,
    description: untouched ? fields.description : oneLine(fields.description),
  };
  return { values, errors };
}

/** A typed high of 14 beside a stored low of 14.4, which shows as 14, means the same temperature. */
function levelTemperatures(values: Values, original: DayWeather | null, units: Units): Values {
  const { highC, lowC } = values;
  const [high, low] = [highC, lowC].map((celsius) => formatTemperature(celsius, units.tempUnit));
  if (highC >= lowC || high !== low) return values;
  if (lowC === original?.lowC) return { ...values, highC: lowC };
  return highC === original?.highC ? { ...values, lowC: highC } : values;
}

function keptSegments(values: Values, original: DayWeather | null): DaySegment[] {
  const agrees =
    original !== null &&
    sameContent(values.emojis, original.emojis) &&
    values.precipMm === original.precipMm &&
    original.segments.every(({ tempC }) => tempC >= values.lowC && tempC <= values.highC);
  return agrees ? original.segments : [];
}

/** The form has no switch for snow, so newly picked emoji decide. */
function fellAsSnow({ emojis }: Values, original: DayWeather | null): boolean {
  if (original && sameContent(emojis, original.emojis)) return original.allSnow;
  if (emojis.some((emoji) => OTHER_WET_EMOJIS.includes(emoji))) return false;
  return emojis.includes(SNOW_EMOJI) || original?.allSnow === true;
}

function keepsInventedValue(values: Values, original: DayWeather | null): boolean {
  if (!original?.sample) return false;
  return (Object.keys(values) as (keyof Values)[]).some(
    (key) => values[key] !== null && values[key] !== '' && sameContent(values[key], original[key]),
  );
}

/** The weather that the Custom form describes, or a message for each field that is wrong. */
export function parseCustomFields(
  fields: CustomFields,
  original: DayWeather | null,
  units: Units,
): ParsedCustomFields {
  const read = readValues(fields, original, units);
  const values = levelTemperatures(read.values, original, units);
  const errors = { ...weatherErrors(values, units), ...read.errors };
  if (Object.keys(errors).length > 0) return { errors };
  return {
    weather: {
      ...values,
      hoursAvailable: original?.hoursAvailable ?? 0,
      segments: keptSegments(values, original),
      allSnow: fellAsSnow(values, original),
      sample: keepsInventedValue(values, original),
    },
  };
}

/** One hour as the backend serves it. Amounts cover the hour that starts at `time`. */
export interface WeatherHour {
  /** ISO with the place's own offset, so its date and hour can be read off the text. */
  time: string;
  tempC: number;
  icon: string;
  precipProb: number | null;
  precipMm: number;
  gustKph: number | null;
  /** Set by a backend whose weather is invented, so that the day can say so. */
  sample?: boolean;
}

/** `night` (00–05) is a segment only on a day that has no later hour. */
export const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface DaySegment {
  part: DayPart;
  emoji: string;
  tempC: number;
  precipMm: number;
}

/** A day's weather in metric, whether summarised from hours or typed. */
export interface DayWeather {
  emojis: string[];
  highC: number;
  lowC: number;
  precipProb: number | null;
  precipMm: number | null;
  gustKph: number | null;
  description: string;
  hoursAvailable: number;
  segments: DaySegment[];
  /** Everything that fell was snow. */
  allSnow: boolean;
  sample: boolean;
}

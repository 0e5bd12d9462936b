import type { Script } from '@dev/backend/scripted-weather';

/** A 70% chance, and 5 mm between 12 and 17. */
export const showery: Script = {
  hours: (canned) =>
    canned.map((hour, clock) => {
      const wet = clock >= 12 && clock < 17;
      return {
        ...hour,
        icon: wet ? 'rain' : 'cloudy',
        precipProb: wet ? 70 : 0,
        precipMm: wet ? 1 : 0,
      };
    }),
};

export const breezy = (gustKph: number): Script => ({ each: { gustKph } });

/** The day's first hours, each as warm as its number. */
export const firstHours = (count: number): Script => ({
  hours: (canned) => canned.slice(0, count).map((hour, clock) => ({ ...hour, tempC: clock })),
});

import type { Clock } from '@/services/clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  offsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};

export { createCalendarWorld } from './calendar-world';
export type { CalendarWorld, WorldCalendar, WorldEvent } from './calendar-world';
export type { When } from './outside-changes';
export type { SimulatedPhone } from './phone/simulated-phone';
export type { Permission, SavedWorld } from './world-data';

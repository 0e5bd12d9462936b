export { createCalendarWorld } from './calendar-world';
export type { CalendarWorld, WorldCalendar, WorldEvent } from './calendar-world';
export type { EventDetails, When } from './outside-changes';
export type { Call, CallCounts, CallHooks } from './phone/call-gate';
export type { DialogAnswer } from './phone/permissions';
export type { PhoneOptions, SimulatedPhone } from './phone/simulated-phone';
export type { Permission, SavedWorld } from './world-data';

export * from './calendar-dates';
export * from './instants';
export * from './zones';

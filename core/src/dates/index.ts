export * from './calendar-dates';
export * from './instants';

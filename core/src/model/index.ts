export * from './calendar-event';
export * from './day';
export * from './failure';
export * from './limits';
export * from './place';
export * from './settings';
export * from './weather';
export * from './widget-snapshot';

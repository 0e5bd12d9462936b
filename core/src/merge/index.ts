export * from './content';
export * from './merge-days';
export * from './merge-settings';
export * from './notes';
export * from './order';
export * from './wire';

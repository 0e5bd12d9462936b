export * from './dates';
export * from './merge';
export * from './model';
export * from './summary';
export * from './text';

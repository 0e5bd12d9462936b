export * from './dates';
export * from './days';
export * from './merge';
export * from './model';
export * from './placing';
export * from './summary';
export * from './text';

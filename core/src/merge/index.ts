export * from './content';
export * from './order';
export * from './wire';

export * from './event-candidates';
export * from './place-by-rule';

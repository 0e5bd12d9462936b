export * from './event-candidates';
export * from './place-by-rule';
export * from './scrub-location-text';

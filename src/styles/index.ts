export * from './colors';
export * from './metrics';
export * from './surfaces';
export * from './typography';

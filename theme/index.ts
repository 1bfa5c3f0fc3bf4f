export * from './colors';
export * from './context';
export * from './metrics';
export * from './typography';

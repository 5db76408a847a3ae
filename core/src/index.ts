export * from './cart';
// Types only: the schemas bring zod, which stays out of the app's bundle.
export type * from './contract';
export * from './eta';
export * from './fields';
export * from './geo';
export * from './indian-time';
export * from './limits';
export * from './match-lines';
export * from './money';
export * from './socket-events';
export * from './status';
export * from './vocabulary';

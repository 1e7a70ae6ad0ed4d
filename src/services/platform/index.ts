export type * from './platform';
export * from './recorder';
export type * from './storage';
export type * from './system';

export type * from './billing';
export type * from './buildConfig';
export type * from './location';
export type * from './push';
export type * from './scanner';
export * from './services';
export type * from './sharing';
export type * from './tokenStorage';

export type * from './buildConfig';
export type * from './location';
export type * from './scanner';
export type * from './sharing';
export type * from './tokenStorage';
export * from './services';

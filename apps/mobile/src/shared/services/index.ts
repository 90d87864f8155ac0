export type * from './buildConfig';
export type * from './location';
export type * from './tokenStorage';
export * from './services';

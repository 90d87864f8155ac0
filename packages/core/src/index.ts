export * from './api';
export * from './calculator';
export * from './locale';
export * from './money';
export * from './rates';
export * from './region';
export * from './time';

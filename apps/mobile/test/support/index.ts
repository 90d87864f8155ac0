export * from './actions';
export * from './network';
export * from './renderApp';
export * from './setUpApp';
export * from './setUpServer';
export * from './time';
export * from './queryTimers';
export * from './storage';

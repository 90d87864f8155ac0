export * from './calendarDate';
export * from './durations';
export * from './serverTime';
export * from './getRemainingSeconds';

export * from './gapAlert';
export * from './plateReminders';

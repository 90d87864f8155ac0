export * from './mergeUserData';
export * from './parseBackup';

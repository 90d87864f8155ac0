export { BackupSection } from './ui/BackupSection';

export { ChangePage } from './ui/ChangePage';

export { GapPage } from './ui/GapPage';

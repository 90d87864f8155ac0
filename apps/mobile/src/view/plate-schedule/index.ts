export { PlateSchedulePage } from './ui/PlateSchedulePage';

export { FuelPage } from './ui/FuelPage';

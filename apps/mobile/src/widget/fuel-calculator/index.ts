export { FuelCalculator } from './ui/FuelCalculator';

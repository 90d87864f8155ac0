export { CalculatorPage } from './ui/CalculatorPage';

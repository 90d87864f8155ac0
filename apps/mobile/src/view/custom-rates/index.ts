export { CustomRatesPage } from './ui/CustomRatesPage';
export { CustomRateFormPage } from './ui/CustomRateFormPage';

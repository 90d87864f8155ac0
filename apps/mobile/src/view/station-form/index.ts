export { StationFormPage } from './ui/StationFormPage';

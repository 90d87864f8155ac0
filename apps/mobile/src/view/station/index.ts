export { StationPage } from './ui/StationPage';
export { ReportClosurePage } from './ui/ReportClosurePage';

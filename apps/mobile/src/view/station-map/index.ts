export { StationMapPage } from './ui/StationMapPage';

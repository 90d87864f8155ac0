export { StationMap } from './ui/StationMap';

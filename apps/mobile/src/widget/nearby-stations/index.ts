export { NearbyStations } from './ui/NearbyStations';

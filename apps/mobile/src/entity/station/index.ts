export { deleteClosure } from './api/deleteClosure';
export { postClosure } from './api/postClosure';
export { postVote } from './api/postVote';
export { favoriteStationStore, toggleFavoriteStation } from './model/favoriteStationStore';
export { invalidateStation, useStationQuery, useStationsQuery } from './model/stationQueries';
export { useFreshStations } from './model/useFreshStations';
export { StationRow } from './ui/StationRow';
export { StatusBadge } from './ui/StatusBadge';
export { FuelChips } from './ui/FuelChips';

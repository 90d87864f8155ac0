export { ErrorBoundary } from '~/shared/ui';
export { StationMapPage as default } from '~/view/station-map';

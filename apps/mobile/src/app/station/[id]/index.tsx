export { ErrorBoundary } from '~/shared/ui';
export { StationPage as default } from '~/view/station';

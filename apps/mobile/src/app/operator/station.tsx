export { ErrorBoundary } from '~/shared/ui';
export { StationFormPage as default } from '~/view/station-form';

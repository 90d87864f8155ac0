export { ErrorBoundary } from '~/shared/ui';
export { FuelPage as default } from '~/view/fuel';

export { ErrorBoundary } from '~/shared/ui';
export { CustomRatesPage as default } from '~/view/custom-rates';

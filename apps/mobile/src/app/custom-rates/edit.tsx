export { ErrorBoundary } from '~/shared/ui';
export { CustomRateFormPage as default } from '~/view/custom-rates';

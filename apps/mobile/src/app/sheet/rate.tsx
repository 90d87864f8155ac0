export { ErrorBoundary } from '~/shared/ui';
export { RateDetailSheet as default } from '~/view/rate-detail';

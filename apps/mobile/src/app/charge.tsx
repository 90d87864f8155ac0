export { ErrorBoundary } from '~/shared/ui';
export { ChargePage as default } from '~/view/payments';

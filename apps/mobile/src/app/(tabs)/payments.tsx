export { ErrorBoundary } from '~/shared/ui';
export { PaymentsPage as default } from '~/view/payments';

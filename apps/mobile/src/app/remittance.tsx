export { ErrorBoundary } from '~/shared/ui';
export { RemittancePage as default } from '~/view/remittance';

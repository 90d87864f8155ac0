export { ErrorBoundary } from '~/shared/ui';
export { ProfilePage as default } from '~/view/payments';

export { ErrorBoundary } from '~/shared/ui';
export { SupportPage as default } from '~/view/support';

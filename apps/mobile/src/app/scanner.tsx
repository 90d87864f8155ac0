export { ErrorBoundary } from '~/shared/ui';
export { ScannerPage as default } from '~/view/shopping';

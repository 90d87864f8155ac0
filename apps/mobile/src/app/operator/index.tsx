export { ErrorBoundary } from '~/shared/ui';
export { OperatorPage as default } from '~/view/operator';

export { ErrorBoundary } from '~/shared/ui';
export { OperatorLayout as default } from '~/view/operator';

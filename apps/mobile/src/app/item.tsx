export { ErrorBoundary } from '~/shared/ui';
export { ItemPage as default } from '~/view/shopping';

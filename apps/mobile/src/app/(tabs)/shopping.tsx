export { ErrorBoundary } from '~/shared/ui';
export { ShoppingPage as default } from '~/view/shopping';

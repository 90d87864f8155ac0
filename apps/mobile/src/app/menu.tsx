export { ErrorBoundary } from '~/shared/ui';
export { MenuPage as default } from '~/view/menu';

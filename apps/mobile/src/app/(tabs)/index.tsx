export { ErrorBoundary } from '~/shared/ui';
export { HomePage as default } from '~/view/home';

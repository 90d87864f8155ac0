export { ErrorBoundary } from '~/shared/ui';
export { NotFoundPage as default } from '~/view/not-found';

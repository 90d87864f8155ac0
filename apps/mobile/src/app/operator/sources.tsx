export { ErrorBoundary } from '~/shared/ui';
export { SourcesPage as default } from '~/view/operator';

export { ErrorBoundary } from '~/shared/ui';
export { ClosuresPage as default } from '~/view/operator';

export { ErrorBoundary } from '~/shared/ui';
export { GapPage as default } from '~/view/gap';

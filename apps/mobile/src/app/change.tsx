export { ErrorBoundary } from '~/shared/ui';
export { ChangePage as default } from '~/view/change';

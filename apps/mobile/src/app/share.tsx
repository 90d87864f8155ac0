export { ErrorBoundary } from '~/shared/ui';
export { SharePage as default } from '~/view/share';

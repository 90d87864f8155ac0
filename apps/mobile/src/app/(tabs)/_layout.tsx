export { ErrorBoundary } from '~/shared/ui';
export { TabsLayout as default } from '~/view/shell';

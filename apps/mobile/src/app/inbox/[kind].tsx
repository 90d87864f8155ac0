export { ErrorBoundary } from '~/shared/ui';
export { InboxPage as default } from '~/view/inbox';

export { ErrorBoundary } from '~/shared/ui';
export { PrivacyPage as default } from '~/view/privacy';

export { ErrorBoundary } from '~/shared/ui';
export { SignInPage as default } from '~/view/sign-in';

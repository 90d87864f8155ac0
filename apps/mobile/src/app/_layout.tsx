export { ErrorBoundary } from '~/shared/ui';
export { RootLayout as default } from '~/view/shell';

// A deep link opens above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

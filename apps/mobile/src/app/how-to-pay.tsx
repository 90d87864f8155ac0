export { ErrorBoundary } from '~/shared/ui';
export { HowToPayPage as default } from '~/view/how-to-pay';

export { ErrorBoundary } from '~/shared/ui';
export { CalculatorPage as default } from '~/view/calculator';

export { ErrorBoundary } from '~/shared/ui';
export { BudgetPage as default } from '~/view/shopping';

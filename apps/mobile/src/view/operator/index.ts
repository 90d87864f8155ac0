export { OperatorLayout } from './ui/OperatorLayout';
export { OperatorPage } from './ui/OperatorPage';
export { ClosuresPage } from './ui/ClosuresPage';
export { SourcesPage } from './ui/SourcesPage';

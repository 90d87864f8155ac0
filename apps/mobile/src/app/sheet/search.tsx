export { ErrorBoundary } from '~/shared/ui';
export { SearchPickerSheet as default } from '~/view/picker';

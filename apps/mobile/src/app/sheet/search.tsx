export { ErrorBoundary } from '~/shared/ui';
export { PickerSheet as default } from '~/view/picker';

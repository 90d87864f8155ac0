export { ErrorBoundary } from '~/shared/ui';
export { PlateSchedulePage as default } from '~/view/plate-schedule';

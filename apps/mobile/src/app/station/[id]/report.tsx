export { ErrorBoundary } from '~/shared/ui';
export { ReportClosurePage as default } from '~/view/station';

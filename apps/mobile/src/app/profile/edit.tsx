export { ErrorBoundary } from '~/shared/ui';
export { ProfileFormPage as default } from '~/view/profile-form';

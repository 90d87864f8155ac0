export { ErrorBoundary } from '~/shared/ui';
export { BulletinPage as default } from '~/view/bulletin';

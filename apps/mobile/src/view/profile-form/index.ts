export { ProfileFormPage } from './ui/ProfileFormPage';

export { formatBank, formatProfileText } from './model/formatProfile';
export {
  deleteProfile,
  profileStore,
  saveProfile,
  setDefaultProfile,
  usePaymentTypes,
  useProfiles,
} from './model/profileStore';
export { ProfileActions } from './ui/ProfileActions';
export { ProfileCard } from './ui/ProfileCard';

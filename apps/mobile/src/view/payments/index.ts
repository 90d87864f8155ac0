export { PaymentsPage } from './ui/PaymentsPage';
export { ProfilePage } from './ui/ProfilePage';
export { ChargePage } from './ui/ChargePage';

export { alertStateStore } from './model/alertState';
export { checkAlertsInBackground } from './model/checkAlertsInBackground';
export { useAlertEffects, useNotificationLinks } from './model/useAlertEffects';
export { AlertSection } from './ui/AlertSection';

export { getPlateSchedule } from './api/getPlateSchedule';
export { usePlateScheduleQuery } from './model/usePlateScheduleQuery';
export { PlateBanner } from './ui/PlateBanner';
export { PlateDigits } from './ui/PlateDigits';

export { PickerSheet } from './ui/PickerSheet';

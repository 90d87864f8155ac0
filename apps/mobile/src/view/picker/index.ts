export { PickerSheet } from './ui/PickerSheet';
export { SearchPickerSheet } from './ui/SearchPickerSheet';

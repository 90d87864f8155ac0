export { useSettingPickers } from './model/useSettingPickers';

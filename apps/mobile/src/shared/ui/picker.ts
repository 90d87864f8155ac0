import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { Option } from './OptionRow';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

export interface PickerRequest<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Holds the options for the picker route, because route parameters cannot carry a callback. */
export const usePickerStore = create<{ request: PickerRequest<string> | null }>(() => ({
  request: null,
}));

export function openPicker<Value extends string>(request: PickerRequest<Value>): void {
  Keyboard.dismiss();
  usePickerStore.setState({ request });
  router.navigate(
    request.options.length > MAX_UNSEARCHABLE_OPTION_COUNT ? '/sheet/search' : '/sheet/options'
  );
}

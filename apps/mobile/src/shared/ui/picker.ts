import { router } from 'expo-router';
import { useEffect, useId } from 'react';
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
export const usePickerStore = create<{ request: PickerRequest<string> | null; ownerId?: string }>(
  () => ({
    request: null,
  })
);

export function isSearchable({ options }: PickerRequest<string>): boolean {
  return options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
}

export function openPicker<Value extends string>(
  request: PickerRequest<Value>,
  ownerId?: string
): void {
  Keyboard.dismiss();
  usePickerStore.setState({ request, ownerId });
  router.navigate(isSearchable(request) ? '/sheet/search' : '/sheet/options');
}

/** Returns a function that opens the picker. Options that load while it is open appear in it. */
export function usePicker<Value extends string>(request: PickerRequest<Value>): () => void {
  const ownerId = useId();
  useEffect(() => {
    if (usePickerStore.getState().ownerId === ownerId) usePickerStore.setState({ request });
  }, [ownerId, request]);
  return () => openPicker(request, ownerId);
}

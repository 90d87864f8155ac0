import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { AppText } from './AppText';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) =>
    text1 ? (
      <View className="mx-5 rounded-3xl bg-content px-5 py-3">
        <AppText variant="label" tone="canvas">
          {text1}
        </AppText>
      </View>
    ) : null,
};

export function showToast(message: string): void {
  Toast.show({ text1: message, visibilityTime: 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts appear at the top, where neither the keyboard nor a bottom sheet covers them. */
export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 4} />;
}

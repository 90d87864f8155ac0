import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../lib/useLayoutSize';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for the error message under the focused field.
const FOCUSED_FIELD_MARGIN = 48;

export interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** Pass false when the content is a list or manages its own height. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
}

/** Lays out a screen inside the safe area and around the keyboard. It needs no navigator. */
export function ScreenFrame({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerSize, handleFooterLayout] = useLayoutSize();

  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
      testID="screen">
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerSize.height + FOCUSED_FIELD_MARGIN}
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}>
          <View className="grow gap-3 px-5 pb-5 pt-1">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} enabled={!isTab}>
          <View className="gap-2.5 bg-canvas px-5 py-3" onLayout={handleFooterLayout}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

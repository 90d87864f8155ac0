import {
  useRef,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  type RefAttributes,
} from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useTranslation } from '../i18n';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useDeleteDialog } from './useDeleteDialog';

const ACTION_WIDTH = 72;

// The library's types omit `children`.
const SwipeRowWithChildren = SwipeRow as ComponentType<
  PropsWithChildren<ComponentProps<typeof SwipeRow>> & RefAttributes<SwipeRow<unknown>>
>;

interface SwipeToDeleteProps {
  name: string;
  onDelete(): unknown;
  /** Spread `accessibilityProps` on the row's main control, because a screen reader cannot swipe. */
  children(accessibilityProps: AccessibilityProps): ReactNode;
}

export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { dialog, confirmDeletion } = useDeleteDialog(name, onDelete);
  const rowRef = useRef<SwipeRow<unknown>>(null);

  function handleDeletePress(): void {
    rowRef.current?.closeRow();
    confirmDeletion();
  }

  return (
    <>
      <SwipeRowWithChildren
        ref={rowRef}
        rightOpenValue={-ACTION_WIDTH}
        stopRightSwipe={-ACTION_WIDTH}
        directionalDistanceChangeThreshold={10}
        disableRightSwipe>
        <View className="flex-1 items-end py-px" aria-hidden>
          <Touchable
            className="flex-1 items-center justify-center bg-danger"
            style={{ width: ACTION_WIDTH }}
            testID="swipe-delete"
            onPress={handleDeletePress}>
            <Icon name="trash-outline" tone="canvas" />
          </Touchable>
        </View>
        <View className="bg-canvas px-5">
          <View className="flex-row items-center border-b border-border">
            {children({
              accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
              onAccessibilityAction: confirmDeletion,
            })}
          </View>
        </View>
      </SwipeRowWithChildren>
      {dialog}
    </>
  );
}

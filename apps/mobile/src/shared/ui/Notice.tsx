import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { MUTED_BACKGROUND_CLASSES, type BadgeTone } from './Badge';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: BadgeTone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactNode {
  return (
    <View
      className={`flex-row gap-2.5 rounded-xl px-3 pt-3 ${action ? 'pb-0' : 'pb-3'} ${MUTED_BACKGROUND_CLASSES[tone]}`}
      aria-live="polite">
      <Icon name={icon} tone={tone} size={20} />
      <View className="flex-1 justify-center">
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption" tone="content">
          {message}
        </AppText>
        {action && <TextButton {...action} tone={tone} />}
      </View>
    </View>
  );
}

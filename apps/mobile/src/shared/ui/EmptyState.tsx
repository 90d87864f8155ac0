import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-control">
        <Icon name={icon} tone="content-secondary" size={30} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="content-secondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="secondary" className="mt-3 min-w-48" />}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { Action } from './Button';
import { TextButton } from './TextButton';

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3">
      <AppText variant="heading" role="heading" className="shrink">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

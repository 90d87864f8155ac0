import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** The title and help text of a screen that asks one question. */
export function Question({ title, help }: { title: string; help: string }): ReactNode {
  return (
    <View className="gap-2 pb-3">
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText tone="content-secondary">{help}</AppText>
    </View>
  );
}

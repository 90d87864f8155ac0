import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  onBack?(): void;
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] flex-row items-center px-2">
      <View className="w-12">
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <AppText variant="heading" role="heading" className="flex-1 text-center">
        {title}
      </AppText>
      <View className="w-12">{action}</View>
    </View>
  );
}

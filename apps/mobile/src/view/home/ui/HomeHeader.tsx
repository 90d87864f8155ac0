import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText, IconButton } from '~/shared/ui';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] flex-row items-center pl-5 pr-2">
      <AppText variant="title" role="heading" className="flex-1">
        Morocota
      </AppText>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

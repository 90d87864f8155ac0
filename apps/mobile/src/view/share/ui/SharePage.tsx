import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { AppText, Button, QrCode, Screen } from '~/shared/ui';

export function SharePage(): ReactNode {
  const { t } = useTranslation();
  const { config, sharing } = useServices();
  const link = config.appLink ?? createURL('/');

  return (
    <Screen
      title={t('support.shareTitle')}
      footer={
        <Button
          icon="share-social-outline"
          label={t('support.shareLink')}
          onPress={() => sharing.shareText(t('support.shareMessage', { link }))}
        />
      }>
      <View className="grow items-center justify-center gap-4">
        <View className="items-center gap-3 rounded-[28px] bg-primary p-5">
          <QrCode value={link} hasLogo />
          <AppText variant="title" tone="on-primary">
            Morocota
          </AppText>
        </View>
        <AppText tone="content-secondary" className="text-center">
          {t('support.shareHelp')}
        </AppText>
      </View>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText, Screen, SectionTitle } from '~/shared/ui';

export function PrivacyPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {t('privacy.sections', { returnObjects: true }).map(({ title, body }) => (
        <View key={title}>
          <SectionTitle title={title} />
          <AppText tone="content-secondary">{body}</AppText>
        </View>
      ))}
    </Screen>
  );
}

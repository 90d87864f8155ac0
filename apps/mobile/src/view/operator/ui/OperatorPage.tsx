import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { Button, MenuRow, RowGroup, Screen, SectionTitle } from '~/shared/ui';
import { ActiveBulletins } from './ActiveBulletins';

export function OperatorPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('operator.title')}
      footer={
        <Button
          icon="megaphone-outline"
          label={t('operator.newBulletin')}
          onPress={() => router.navigate('/operator/bulletin')}
        />
      }>
      <RowGroup>
        <MenuRow
          icon="add-circle-outline"
          label={t('operator.addStation')}
          onPress={() => router.navigate('/operator/station')}
        />
        <MenuRow
          icon="flag-outline"
          label={t('operator.closures')}
          onPress={() => router.navigate('/operator/closures')}
        />
        <MenuRow
          icon="pulse-outline"
          label={t('operator.sources')}
          onPress={() => router.navigate('/operator/sources')}
        />
      </RowGroup>
      <SectionTitle title={t('operator.activeBulletins')} />
      <ActiveBulletins />
    </Screen>
  );
}

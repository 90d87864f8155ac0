import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { profileStore, useProfiles } from '~/entity/payment-profile';
import { useTranslation } from '~/shared/i18n';
import { Button, IconButton, Screen, StorageNotice } from '~/shared/ui';
import { NoProfiles } from './NoProfiles';
import { ProfileRow } from './ProfileRow';

export function PaymentsPage(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.payments')}
      headerAction={
        profiles.length > 0 && (
          <IconButton
            icon="add"
            label={t('payments.add')}
            onPress={() => router.navigate('/profile/edit')}
          />
        )
      }
      footer={
        profiles.length > 0 && (
          <Button label={t('payments.charge')} onPress={() => router.navigate('/charge')} />
        )
      }>
      <FlatList
        contentContainerClassName="grow"
        data={profiles}
        renderItem={({ item, index }) => <ProfileRow profile={item} isDefault={index === 0} />}
        ListHeaderComponent={
          <View className="px-5">
            <StorageNotice store={profileStore} />
          </View>
        }
        ListEmptyComponent={<NoProfiles />}
      />
    </Screen>
  );
}

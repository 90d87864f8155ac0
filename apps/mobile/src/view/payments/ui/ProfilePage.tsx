import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  deleteProfile,
  ProfileActions,
  ProfileCard,
  profileStore,
  setDefaultProfile,
  useProfiles,
} from '~/entity/payment-profile';
import { useTranslation } from '~/shared/i18n';
import { useGoBack } from '~/shared/lib/useGoBack';
import { Button, DeleteButton, EmptyState, IconButton, Screen, StorageNotice } from '~/shared/ui';
import { FeeCalculator } from './FeeCalculator';

export function ProfilePage(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profiles = useProfiles();
  const profile = profiles.find((candidate) => candidate.id === id);

  function handleDelete(): void {
    goBack();
    deleteProfile(id);
  }

  if (!profile)
    return (
      <Screen title={t('payments.detailTitle')}>
        <EmptyState icon="wallet-outline" title={t('errors.not_found')} />
      </Screen>
    );
  return (
    <Screen
      title={t('payments.detailTitle')}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.navigate(`/profile/edit?id=${id}`)}
        />
      }
      footer={<ProfileActions profile={profile} amount={null} />}>
      <StorageNotice store={profileStore} />
      <ProfileCard profile={profile} amount={null} />
      <FeeCalculator key={profile.currency} profile={profile} />
      {profile !== profiles[0] && (
        <Button
          variant="secondary"
          icon="star-outline"
          label={t('payments.makeDefault')}
          onPress={() => setDefaultProfile(id)}
        />
      )}
      <DeleteButton name={profile.label} onDelete={handleDelete} />
    </Screen>
  );
}

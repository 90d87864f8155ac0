import { formatPhoneNumber, type PaymentProfile } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { deleteProfile, formatBank, formatProfileText } from '~/entity/payment-profile';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { AppText, Badge, IconButton, SwipeToDelete, Touchable } from '~/shared/ui';

export function ProfileRow({
  profile,
  isDefault,
}: {
  profile: PaymentProfile;
  isDefault: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { sharing } = useServices();
  const { id, label, type, bank, email, phone } = profile;

  return (
    <SwipeToDelete name={label} onDelete={() => deleteProfile(id)}>
      {(accessibilityProps) => (
        <>
          <Touchable
            className="flex-1 gap-1 py-3"
            onPress={() => router.navigate(`/profile/${id}`)}
            {...accessibilityProps}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption">
              {[formatBank(bank), email || formatPhoneNumber(phone)].filter(Boolean).join(' · ')}
            </AppText>
            <View className="flex-row flex-wrap gap-1.5">
              <Badge tone="info" label={t(`payments.types.${type}`)} />
              {isDefault && <Badge tone="accent" label={t('payments.default')} />}
              {profile.international && <Badge label={t('payments.international')} />}
            </View>
          </Touchable>
          <IconButton
            icon="share-social-outline"
            tone="accent"
            label={t('payments.shareProfile', { name: label })}
            onPress={() => sharing.shareText(formatProfileText(profile, null, language))}
          />
        </>
      )}
    </SwipeToDelete>
  );
}

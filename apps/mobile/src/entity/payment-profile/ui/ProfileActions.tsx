import { formatBankAppText, type PaymentProfile } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button, copyText } from '~/shared/ui';
import { formatProfileText } from '../model/formatProfile';

export function ProfileActions({
  profile,
  amount,
}: {
  profile: PaymentProfile;
  amount: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { sharing } = useServices();
  const text = formatProfileText(profile, amount, language);
  const isPagoMovil = profile.type === 'pago_movil';

  return (
    <View className="flex-row gap-2.5">
      <Button
        className="shrink grow"
        variant="secondary"
        label={t(isPagoMovil ? 'payments.copyForBank' : 'common.copy')}
        onPress={() => copyText(isPagoMovil ? formatBankAppText(profile, amount, language) : text)}
      />
      <Button className="grow" label={t('common.share')} onPress={() => sharing.shareText(text)} />
    </View>
  );
}

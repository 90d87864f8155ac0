import { formatUngroupedDecimal, type PaymentProfile } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Badge, CopyRow, RowGroup } from '~/shared/ui';
import { listProfileDetails } from '../model/formatProfile';

export function ProfileCard({
  profile,
  amount,
}: {
  profile: PaymentProfile;
  amount: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { language, formatDecimal } = useFormatters();
  return (
    <RowGroup>
      <View className="flex-row flex-wrap items-center gap-1.5 py-2.5">
        <AppText variant="heading" className="shrink grow">
          {profile.label}
        </AppText>
        {profile.international && <Badge label={t('payments.international')} />}
        <Badge tone="info" label={t(`payments.types.${profile.type}`)} />
      </View>
      {listProfileDetails(profile).map(({ field, text, value }) => (
        <CopyRow
          key={field}
          label={t(`payments.fields.${field}`)}
          text={text}
          clipboardText={value}
        />
      ))}
      {amount !== null && (
        <CopyRow
          label={t('payments.amount')}
          text={formatDecimal(amount)}
          clipboardText={formatUngroupedDecimal(amount, language)}
        />
      )}
    </RowGroup>
  );
}

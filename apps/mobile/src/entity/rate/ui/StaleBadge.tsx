import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { AppText } from '~/shared/ui';

/** Narrower than `Badge`, so that it fits half of a 320-point screen. */
export function StaleBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="max-w-full self-start rounded-md bg-warning-muted px-1">
      <AppText variant="strongCaption" tone="warning" numberOfLines={1} adjustsFontSizeToFit>
        {t('rates.stale')}
      </AppText>
    </View>
  );
}

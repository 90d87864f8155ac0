import type { CalendarDate } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRateDateStore } from '~/entity/calculator';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, IconButton } from '~/shared/ui';

export function RateDateNotice({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View className="flex-row items-center rounded-xl bg-warning-muted pl-3">
      <AppText variant="strongCaption" tone="warning" className="flex-1">
        {t('calculator.notToday', { date: formatDate(date, useToday()) })}
      </AppText>
      <IconButton
        icon="close"
        tone="warning"
        label={t('calculator.useToday')}
        onPress={() => useRateDateStore.setState({}, true)}
      />
    </View>
  );
}

import { getRefuelVerdict, type PlateDay } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlateDigits } from '~/entity/plate-schedule';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Notice, RowGroup, RowLabel, SectionTitle } from '~/shared/ui';

export function UpcomingDays({
  schedule,
  plateDigit,
}: {
  schedule: PlateDay[];
  plateDigit: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const futureDays = schedule.filter(({ date }) => date > today);
  const nextTurn = futureDays.find((day) => getRefuelVerdict(day, plateDigit) === 'allowed');

  return (
    <>
      {plateDigit !== null && (
        <Notice
          tone="info"
          icon="calendar-outline"
          message={
            nextTurn
              ? t('plate.nextTurn', { date: formatDate(nextTurn.date, today) })
              : t('plate.nextTurnUnknown')
          }
        />
      )}
      <SectionTitle title={t('plate.nextDays')} />
      {schedule.some(({ status }) => status === 'estimated') && (
        <AppText variant="caption">{t('plate.estimateHelp')}</AppText>
      )}
      <RowGroup>
        {futureDays.slice(0, 7).map(({ date, status, digits }) => (
          <View key={date} className="flex-row items-center gap-3 py-2" accessible>
            <RowLabel label={formatDate(date, today)} description={t(`plate.statuses.${status}`)} />
            <PlateDigits digits={digits} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

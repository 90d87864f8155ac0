import { getCaracasDate } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { InboxEntry } from '~/entity/inbox';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Badge, Card, CopyRow, TextButton } from '~/shared/ui';

export function InboxCard({ entry, isNew }: { entry: InboxEntry; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatDate } = useFormatters();
  const today = useToday();
  const { title, body, code, url, createdAt, expiresAt } = entry;
  // `expiresAt` is the first instant at which the item is no longer valid.
  const lastValidDate = expiresAt && getCaracasDate(new Date(Date.parse(expiresAt) - 1));

  return (
    <Card className="gap-1.5">
      <View className="flex-row items-start gap-2">
        <AppText variant="heading" className="flex-1">
          {title}
        </AppText>
        {isNew && <Badge tone="accent" label={t('inbox.new')} />}
      </View>
      <AppText>{body}</AppText>
      <AppText variant="caption">
        {lastValidDate
          ? t('inbox.expires', { date: formatDate(lastValidDate, today) })
          : formatInstant(createdAt, today)}
      </AppText>
      {code !== null && <CopyRow label={t('inbox.code')} text={code} />}
      {url !== undefined && (
        <TextButton label={t('inbox.open')} onPress={() => router.navigate(url)} />
      )}
    </Card>
  );
}

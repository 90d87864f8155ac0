import { QUEUE_LEVELS, type QueueSummary } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Card } from '~/shared/ui';

export function QueueCard({ queue }: { queue: QueueSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const { votes, countsByLevel, lastVoteAt } = queue;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="heading">{t(`station.queues.${queue.level}`)}</AppText>
        <AppText variant="caption">
          {lastVoteAt
            ? `${t('station.votes', { count: votes })} · ${formatAge(lastVoteAt, now)}`
            : t('station.noVotes')}
        </AppText>
      </View>
      {votes > 0 &&
        QUEUE_LEVELS.map((level) => (
          <View
            key={level}
            className="flex-row items-center gap-3"
            accessible
            aria-label={`${t(`station.levels.${level}`)}: ${countsByLevel[level]}`}>
            <AppText variant="caption" className="w-20">
              {t(`station.levels.${level}`)}
            </AppText>
            <View className="h-2 flex-1 rounded-full bg-border">
              <View
                className={`h-2 rounded-full ${level === 'long' ? 'bg-warning' : 'bg-accent'}`}
                style={{ width: `${(100 * countsByLevel[level]) / votes}%` }}
              />
            </View>
            <AppText
              variant="strongCaption"
              tone="content-secondary"
              className="min-w-5 text-right">
              {countsByLevel[level]}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

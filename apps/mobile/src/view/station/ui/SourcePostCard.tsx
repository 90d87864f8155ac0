import type { SourcePost } from '@morocota/core';
import type { ReactNode } from 'react';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Card } from '~/shared/ui';

export function SourcePostCard({ post }: { post: SourcePost }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <Card className="gap-2">
      <AppText variant="label" tone="content-secondary">
        {t('station.sourcePost')}
      </AppText>
      {post.text !== '' && <AppText selectable>{post.text}</AppText>}
      <AppText variant="caption">
        {[post.source, formatInstant(post.postedAt, useToday())].filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}

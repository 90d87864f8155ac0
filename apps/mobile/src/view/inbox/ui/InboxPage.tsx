import { INBOX_KINDS } from '@morocota/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { inboxStore, markItemsRead, useInbox } from '~/entity/inbox';
import { useTranslation } from '~/shared/i18n';
import { EmptyState, OfflineNotice, QueryFallback, Screen } from '~/shared/ui';
import { InboxCard } from './InboxCard';

const kindSchema = z.enum(INBOX_KINDS).catch('notification');

export function InboxPage(): ReactNode {
  const { t } = useTranslation();
  const kind = kindSchema.parse(useLocalSearchParams().kind);
  const { query, listEntries, countUnread } = useInbox();
  const entries = listEntries(kind);
  const hasUnread = countUnread(kind) > 0;
  // Opening the list marks its items as read, but they keep their "new" badge until it closes.
  const [previouslyReadIds] = useState(inboxStore.getValue().readIds);

  useEffect(() => {
    if (hasUnread) markItemsRead(entries.map(({ id }) => id));
  }, [hasUnread, entries]);

  function renderEntries(): ReactNode {
    if (entries.length > 0)
      return entries.map((entry) => (
        <InboxCard key={entry.id} entry={entry} isNew={!previouslyReadIds.includes(entry.id)} />
      ));
    return query.data ? (
      <EmptyState icon="file-tray-outline" title={t('common.empty')} />
    ) : (
      <QueryFallback query={query} />
    );
  }

  return (
    <Screen title={t(`inbox.kinds.${kind}`)} onRefresh={query.refetch}>
      {query.data && <OfflineNotice query={query} />}
      {renderEntries()}
    </Screen>
  );
}

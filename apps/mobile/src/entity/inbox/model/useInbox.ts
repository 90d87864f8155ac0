import { HOUR_MS, type InboxItem, type InboxKind } from '@morocota/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { persistUntilReplaced, useApiClient } from '~/shared/api';
import { useNow } from '~/shared/clock';
import { useSetting } from '~/shared/settings';
import { getInbox } from '../api/getInbox';
import { inboxStore } from './inboxStore';

/** A server item, or an alert of this phone with the route that it opens. */
export type InboxEntry = InboxItem & { url?: string };

interface Inbox {
  query: UseQueryResult<InboxItem[]>;
  listEntries(kind: InboxKind): InboxEntry[];
  countUnread(kind: InboxKind): number;
}

export function useInbox(): Inbox {
  const apiClient = useApiClient();
  const language = useSetting('language');
  const now = useNow();
  const { readIds, alerts } = inboxStore.useValue();
  const query = useQuery({
    queryKey: ['inbox', language],
    queryFn: () => getInbox(apiClient, language),
    staleTime: HOUR_MS,
    persister: persistUntilReplaced,
  });

  const alertEntries = alerts.map((alert): InboxEntry => ({
    ...alert,
    kind: 'notification',
    code: null,
    expiresAt: null,
  }));
  const entries = [...alertEntries, ...(query.data ?? [])]
    .filter(({ expiresAt }) => expiresAt === null || new Date(expiresAt) > now)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  const listEntries = (kind: InboxKind): InboxEntry[] =>
    entries.filter((entry) => entry.kind === kind);

  return {
    query,
    listEntries,
    countUnread: (kind) => listEntries(kind).filter(({ id }) => !readIds.includes(id)).length,
  };
}

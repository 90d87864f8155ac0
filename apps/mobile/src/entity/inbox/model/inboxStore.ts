import { instantSchema } from '@morocota/core';
import { z } from 'zod';
import { createPersistedStore } from '~/shared/storage';

const MAX_ALERT_COUNT = 30;
// More than the server lists, so that no listed item becomes unread again.
const MAX_READ_ID_COUNT = 1000;

const alertSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  url: z.string(),
  createdAt: instantSchema,
});

export const inboxStore = createPersistedStore({
  key: 'inbox',
  version: 1,
  schema: z.object({ readIds: z.array(z.string()), alerts: z.array(alertSchema) }),
  initialValue: { readIds: [], alerts: [] },
  isCache: true,
});

export function addLocalAlert(alert: z.infer<typeof alertSchema>): Promise<boolean> {
  return inboxStore.updateValue((inbox) => ({
    ...inbox,
    alerts: [alert, ...inbox.alerts].slice(0, MAX_ALERT_COUNT),
  }));
}

export function markItemsRead(itemIds: string[]): void {
  void inboxStore.updateValue((inbox) => ({
    ...inbox,
    readIds: [...new Set([...itemIds, ...inbox.readIds])].slice(0, MAX_READ_ID_COUNT),
  }));
}

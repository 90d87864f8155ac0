import { inboxSchema, type InboxItem, type Language } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getInbox(apiClient: ApiClient, language: Language): Promise<InboxItem[]> {
  return apiClient.sendRequest({ url: '/inbox', params: { language } }, inboxSchema);
}

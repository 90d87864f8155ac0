import { rateListSchema, type Rate } from '@morocota/core';
import type { ApiClient } from '~/shared/api';
import { recordServerTime } from '~/shared/clock';

export function getRates(apiClient: ApiClient): Promise<Rate[]> {
  return apiClient.sendRequest({ url: '/rates' }, rateListSchema, recordServerTime);
}

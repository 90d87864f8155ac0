import { queueSummarySchema, type QueueSummary, type VoteRequest } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function postVote(
  apiClient: ApiClient,
  stationId: string,
  vote: VoteRequest
): Promise<QueueSummary> {
  return apiClient.sendRequest(
    { method: 'POST', url: `/stations/${stationId}/votes`, data: vote },
    queueSummarySchema
  );
}

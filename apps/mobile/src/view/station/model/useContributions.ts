import type { QueueLevel, Station } from '@morocota/core';
import { useQueryClient } from '@tanstack/react-query';
import { ACCOUNT_QUERY_KEY } from '~/entity/account';
import { deleteClosure, invalidateStation, postClosure, postVote } from '~/entity/station';
import { useApiClient } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { showToast } from '~/shared/ui';
import { getStationFix } from './getStationFix';

interface Contributions {
  checkProximity(): Promise<unknown>;
  sendVote(level: QueueLevel): Promise<void>;
  sendReport(reason: string): Promise<void>;
  withdrawReport(): Promise<void>;
}

export function useContributions(station: Station): Contributions {
  const { t } = useTranslation();
  const { location } = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  function confirmWrite(message: string): void {
    showToast(message);
    invalidateStation(queryClient, station);
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  return {
    checkProximity: () => getStationFix(location, station),
    async sendVote(level) {
      await postVote(apiClient, station.id, { level, ...(await getStationFix(location, station)) });
      confirmWrite(t('contribution.voted'));
    },
    async sendReport(reason) {
      await postClosure(apiClient, station.id, {
        reason,
        ...(await getStationFix(location, station)),
      });
      confirmWrite(t('contribution.reported'));
    },
    async withdrawReport() {
      await deleteClosure(apiClient, station.id);
      confirmWrite(t('contribution.withdrawn'));
    },
  };
}

import { municipalityListSchema, type Municipality } from '@morocota/core';
import type { ApiClient } from '~/shared/api';

export function getMunicipalities(apiClient: ApiClient): Promise<Municipality[]> {
  return apiClient.sendRequest({ url: '/municipalities' }, municipalityListSchema);
}

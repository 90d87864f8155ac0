import { idSchema } from '@morocota/core';
import { toggleItem } from '~/shared/lib/toggleItem';
import { createPersistedStore } from '~/shared/storage';

export const favoriteStationStore = createPersistedStore({
  key: 'favorite-stations',
  version: 1,
  schema: idSchema.array(),
  initialValue: [],
});

export function toggleFavoriteStation(stationId: string): void {
  void favoriteStationStore.updateValue((stationIds) => toggleItem(stationIds, stationId));
}

import { calculatorStore } from '~/entity/calculator';
import { inboxStore } from '~/entity/inbox';
import { nearestMunicipalityStore } from '~/entity/municipality';
import { profileStore } from '~/entity/payment-profile';
import { customRateStore, rateStore } from '~/entity/rate';
import { knownProductStore, shoppingStore } from '~/entity/shopping-item';
import { favoriteStationStore } from '~/entity/station';
import { clockReadingStore } from '~/shared/clock';
import { locatedAreaStore } from '~/shared/location';
import { settingsStore } from '~/shared/settings';
import type { StoreControls } from '~/shared/storage';
import { alertStateStore } from '~/widget/alerts';

/** The stores that are read before the first screen. Query caches are read when a screen needs them. */
export const PERSISTED_STORES: StoreControls[] = [
  settingsStore,
  clockReadingStore,
  locatedAreaStore,
  rateStore,
  customRateStore,
  calculatorStore,
  nearestMunicipalityStore,
  favoriteStationStore,
  profileStore,
  shoppingStore,
  knownProductStore,
  inboxStore,
  alertStateStore,
];

export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.hydrateValue()));
}

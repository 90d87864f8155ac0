import type { UserData } from '@morocota/core';
import { profileStore } from '~/entity/payment-profile';
import { customRateStore } from '~/entity/rate';
import { knownProductStore, shoppingStore } from '~/entity/shopping-item';

export function readUserData(): UserData {
  const { profiles, defaultProfileId } = profileStore.getValue();
  const { items, budget } = shoppingStore.getValue();
  return {
    paymentProfiles: profiles,
    defaultProfileId,
    shoppingItems: items,
    budget,
    knownProducts: knownProductStore.getValue(),
    customRates: customRateStore.getValue(),
  };
}

/** Resolves to false when any store was not written. */
export async function writeUserData(data: UserData): Promise<boolean> {
  const results = await Promise.all([
    profileStore.updateValue(() => ({
      profiles: data.paymentProfiles,
      defaultProfileId: data.defaultProfileId,
    })),
    shoppingStore.updateValue((list) => ({
      ...list,
      items: data.shoppingItems,
      budget: data.budget,
    })),
    knownProductStore.updateValue(() => data.knownProducts),
    customRateStore.updateValue(() => data.customRates),
  ]);
  return results.every(Boolean);
}

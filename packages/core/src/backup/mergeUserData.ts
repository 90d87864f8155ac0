import { normalizeSearchText } from '../locale';
import type { UserData } from './parseBackup';

/** Appends the imported entries whose id and content both differ from every local entry. */
function mergeEntries<Entry>(
  localEntries: Entry[],
  importedEntries: Entry[],
  getId: (entry: Entry) => string,
  getContentKey = getId
): Entry[] {
  const entriesById = new Map(localEntries.map((entry) => [getId(entry), entry]));
  const localContentKeys = new Set(localEntries.map(getContentKey));
  for (const entry of importedEntries) {
    if (!entriesById.has(getId(entry)) && !localContentKeys.has(getContentKey(entry)))
      entriesById.set(getId(entry), entry);
  }
  return [...entriesById.values()];
}

/** Adds what the phone lacks, and changes nothing that it has. */
export function mergeUserData(local: UserData, imported: UserData): UserData {
  return {
    paymentProfiles: mergeEntries(
      local.paymentProfiles,
      imported.paymentProfiles,
      ({ id }) => id,
      ({ type, bank, phone, email, account, nationalId }) =>
        JSON.stringify([type, bank, phone, email, account, nationalId])
    ),
    shoppingItems: mergeEntries(
      local.shoppingItems,
      imported.shoppingItems,
      ({ id }) => id,
      ({ name, quantity, unit, price, currency }) =>
        JSON.stringify([normalizeSearchText(name), quantity, unit, price, currency])
    ),
    customRates: mergeEntries(
      local.customRates,
      imported.customRates,
      ({ id }) => id,
      ({ name, baseCurrency, quoteCurrency }) =>
        JSON.stringify([normalizeSearchText(name), baseCurrency, quoteCurrency])
    ),
    knownProducts: mergeEntries(
      local.knownProducts,
      imported.knownProducts,
      ({ barcode }) => barcode
    ),
    defaultProfileId:
      local.paymentProfiles.length > 0 ? local.defaultProfileId : imported.defaultProfileId,
    budget: local.budget ?? imported.budget,
  };
}

import { DAY_MS } from '@morocota/core';
import type { Billing, Sponsorship } from '~/shared/services';

const PERIOD_MS = 30 * DAY_MS;
const PRODUCTS = [
  { productId: 'sponsor.small', title: 'Locha', priceText: '$0.99' },
  { productId: 'sponsor.medium', title: 'Fuerte', priceText: '$2.99' },
  { productId: 'sponsor.large', title: 'Morocota de oro', priceText: '$9.99' },
];

type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  simulateRenewal(): void;
  /** The user cancels the subscription in the store. */
  simulateCancellation(): void;
  /** The store has the subscription, but this installation does not know until `restore`. */
  simulateReinstall(): void;
}

/** Successive purchases end with the entries of `outcomes`, and then succeed. */
export function createFakeBilling(
  outcomes: PurchaseOutcome[] = ['cancelled', 'failed']
): FakeBilling {
  const pendingOutcomes = [...outcomes];
  let sponsorship: Sponsorship | null = null;
  let isKnownLocally = true;

  return {
    getProducts: async () => PRODUCTS,
    getSponsorship: async () => (isKnownLocally ? sponsorship : null),
    async purchase(productId) {
      const outcome = pendingOutcomes.shift() ?? 'purchased';
      if (outcome === 'failed')
        throw new Error(`Simulated store failure for productId=${productId}`);
      if (outcome === 'purchased')
        sponsorship = {
          productId,
          active: true,
          renewsAt: new Date(Date.now() + PERIOD_MS).toISOString(),
        };
      return outcome;
    },
    async restore() {
      isKnownLocally = true;
      return sponsorship;
    },
    simulateRenewal() {
      if (sponsorship?.renewsAt)
        sponsorship = {
          ...sponsorship,
          renewsAt: new Date(Date.parse(sponsorship.renewsAt) + PERIOD_MS).toISOString(),
        };
    },
    simulateCancellation() {
      sponsorship &&= { ...sponsorship, renewsAt: null };
    },
    simulateReinstall() {
      isKnownLocally = false;
    },
  };
}

export interface SponsorProduct {
  productId: string;
  title: string;
  /** The monthly price, as the store formats it. */
  priceText: string;
}

export interface Sponsorship {
  productId: string;
  active: boolean;
  /** Null after the user cancels the subscription in the store. */
  renewsAt: string | null;
}

/** Every method rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<SponsorProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Sponsorship | null>;
  getSponsorship(): Promise<Sponsorship | null>;
}

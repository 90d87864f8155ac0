export interface DonationAddress {
  currency: string;
  network: string;
  address: string;
}

export interface BuildConfig {
  apiUrl: string;
  /** The public page from which people install the app. */
  appLink?: string;
  donationAddresses: DonationAddress[];
}

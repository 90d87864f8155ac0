import type { BuildConfig } from '~/shared/services';

/** `hostname` is the computer that runs `npm run dev`. */
export function createDevelopmentConfig(hostname: string): BuildConfig {
  return {
    apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
    appLink: 'https://morocota.example/app',
    donationAddresses: [
      {
        currency: 'USDT',
        network: 'Tron (TRC-20)',
        address: 'SAMPLE-ADDRESS-DO-NOT-SEND-FUNDS-01',
      },
    ],
  };
}

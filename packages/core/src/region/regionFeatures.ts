import { CURRENCIES, type Currency } from '../money';
import { RATE_CODES, type RateCode } from '../rates';
import type { Region } from './resolveRegion';

type LocalCurrency = 'COP' | 'CLP' | 'EUR';

const EURO_COUNTRIES =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(' ');

export interface RegionFeaturesInput {
  region: Region;
  deviceCountry: string | null;
  isPagoMovilShownAbroad: boolean;
}

export interface RegionFeatures {
  region: Region;
  /** Display order. */
  currencies: Currency[];
  /** Display order. */
  rateCodes: RateCode[];
  defaultSourceCurrency: Currency;
  /** The currencies in which fuel and shopping totals are shown. */
  totalCurrencies: Currency[];
  hasFuelTools: boolean;
  hasPagoMovil: boolean;
  /** Peso quotes on Home, and peso pairs and the 000 key in the calculator. */
  hasPesoTools: boolean;
}

function getLocalCurrency(region: Region, deviceCountry: string | null): LocalCurrency | null {
  if (region === 've') return null;
  if (region === 'border' || deviceCountry === 'CO') return 'COP';
  if (deviceCountry === 'CL') return 'CLP';
  return deviceCountry && EURO_COUNTRIES.includes(deviceCountry) ? 'EUR' : null;
}

function moveToFront<Item>(items: readonly Item[], firstItem: Item | null): Item[] {
  return firstItem ? [firstItem, ...items.filter((item) => item !== firstItem)] : [...items];
}

/** Decides everything that varies by region. Screens read the result and never compare regions. */
export function getRegionFeatures({
  region,
  deviceCountry,
  isPagoMovilShownAbroad,
}: RegionFeaturesInput): RegionFeatures {
  const localCurrency = getLocalCurrency(region, deviceCountry);
  return {
    region,
    currencies: moveToFront<Currency>(CURRENCIES, localCurrency),
    rateCodes: moveToFront<RateCode>(RATE_CODES, localCurrency),
    defaultSourceCurrency: localCurrency ?? 'USD',
    totalCurrencies: region === 'border' ? ['VES', 'USD', 'COP'] : ['VES', 'USD'],
    hasFuelTools: region !== 'intl',
    hasPagoMovil: region !== 'intl' || isPagoMovilShownAbroad,
    hasPesoTools: region === 'border',
  };
}

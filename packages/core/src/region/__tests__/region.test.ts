import { describe, expect, it } from 'vitest';
import { getDeviceCountry } from '../deviceCountry';
import { getRegionFeatures } from '../regionFeatures';
import { isNearBorderCrossing, resolveRegion } from '../resolveRegion';

it.each([
  ['CL', 'VE', 'America/Caracas', 'CL'],
  [null, 'CO', 'America/Caracas', 'CO'],
  [null, 'US', 'America/Caracas', 'VE'],
  [null, '419', 'America/Lima', null],
  [null, null, 'America/Caracas', 'VE'],
])(
  'derives from location %s, locale %s and time zone %s the country %s',
  (locationCountry, localeRegion, timeZone, expected) => {
    expect(getDeviceCountry({ locationCountry, localeRegion, timeZone })).toBe(expected);
  }
);

describe('resolveRegion', () => {
  it.each([
    ['Cúcuta', 've', 'border', 'CO', 7.89, -72.5],
    ['San Cristóbal', 'intl', 'border', 'VE', 7.767, -72.225],
    ['Bogotá', 'border', 'intl', 'CO', 4.71, -74.07],
    ['Santiago', 've', 'intl', 'CL', -33.45, -70.67],
    ['Caracas', 'intl', 've', 'VE', 10.5, -66.9],
    ['Caracas', 'border', 'border', 'VE', 10.5, -66.9],
    ['an unknown country', 'intl', 'intl', null, 10.5, -66.9],
  ])(
    'resolves %s with the setting %s to %s',
    (_city, regionSetting, expected, country, lat, lng) => {
      const locatedArea = { country, isNearBorder: isNearBorderCrossing({ lat, lng }) };

      expect(resolveRegion({ regionSetting, isRegionAutomatic: true, locatedArea })).toBe(expected);
    }
  );

  it('uses the setting without a location', () => {
    expect(
      resolveRegion({ regionSetting: 'border', isRegionAutomatic: true, locatedArea: null })
    ).toBe('border');
  });

  it('ignores the location when the region is not automatic', () => {
    const locatedArea = { country: 'CL', isNearBorder: false };

    expect(resolveRegion({ regionSetting: 've', isRegionAutomatic: false, locatedArea })).toBe(
      've'
    );
  });
});

describe('getRegionFeatures', () => {
  it.each([
    ['ve', 'CL', 'USD_OFF', 'USD'],
    ['border', 'VE', 'COP', 'COP'],
    ['intl', 'CL', 'CLP', 'CLP'],
    ['intl', 'ES', 'EUR', 'EUR'],
    ['intl', null, 'USD_OFF', 'USD'],
  ])(
    'gives region %s in country %s the first rate %s and default currency %s',
    (region, deviceCountry, code, currency) => {
      const features = getRegionFeatures({ region, deviceCountry, isPagoMovilShownAbroad: false });

      expect([features.rateCodes[0], features.defaultSourceCurrency]).toEqual([code, currency]);
    }
  );

  it('hides the fuel tools and Pago Móvil abroad', () => {
    expect(
      getRegionFeatures({ region: 'intl', deviceCountry: null, isPagoMovilShownAbroad: false })
    ).toMatchObject({ hasFuelTools: false, hasPagoMovil: false });
  });

  it('shows Pago Móvil abroad when the setting is on', () => {
    expect(
      getRegionFeatures({ region: 'intl', deviceCountry: null, isPagoMovilShownAbroad: true })
        .hasPagoMovil
    ).toBe(true);
  });
});

import type { CustomRate, PaymentProfile, ShoppingItem } from '@morocota/core';

// Invented data for screenshots, tests and benchmarks.

function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildProfile(index: number, fields: Partial<PaymentProfile> = {}): PaymentProfile {
  return {
    id: buildId(index),
    type: 'pago_movil',
    label: 'Mi bodega',
    holder: '',
    nationalId: 'V12345678',
    bank: '0134',
    phone: '04141234567',
    email: '',
    account: '',
    currency: 'VES',
    international: false,
    feePct: '0',
    feeMinimum: '0',
    feeFixed: '0',
    createdAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  };
}

export function buildItem(index: number, fields: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    id: buildId(index),
    name: 'Harina de maíz',
    barcode: null,
    quantity: '2',
    unit: 'unit',
    price: '1.25',
    currency: 'USD',
    checked: false,
    ...fields,
  };
}

export function buildCustomRate(index: number, fields: Partial<CustomRate> = {}): CustomRate {
  return {
    id: buildId(index),
    name: 'Bodega',
    baseCurrency: 'USD',
    quoteCurrency: 'VES',
    quotePerBase: '45',
    updatedAt: '2027-01-06T12:00:00.000Z',
    ...fields,
  };
}

export const PAGO_MOVIL_PROFILE = buildProfile(1);
export const ZELLE_PROFILE = buildProfile(2, {
  type: 'zelle',
  label: 'Zelle de Ana',
  holder: 'Ana Pérez',
  email: 'ana.perez@example.com',
  bank: '',
  phone: '',
  nationalId: '',
  currency: 'USD',
  international: true,
});

/** Values of the persisted stores, by key. */
export const SAMPLE_STORES = {
  'payment-profiles': { profiles: [PAGO_MOVIL_PROFILE, ZELLE_PROFILE], defaultProfileId: null },
  'shopping-list': {
    items: [
      buildItem(1, { checked: true }),
      buildItem(2, { name: 'Queso llanero', quantity: '0.35', unit: 'kg', price: '8' }),
      buildItem(3, { name: 'Café', quantity: '1', price: '1000', currency: 'VES' }),
      buildItem(4, { name: 'Plátanos', price: null }),
    ],
    budget: { amount: '20', currency: 'USD' },
    rateChoice: 'official',
  },
};

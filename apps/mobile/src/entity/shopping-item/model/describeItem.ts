import {
  formatAmountInput,
  formatDecimal,
  getCurrencySymbol,
  type Language,
  type ShoppingItem,
} from '@morocota/core';
import { i18n } from '~/shared/i18n';

/** Returns the quantity and the price as typed, such as "0,35 kg × 8,50 USD". */
export function describeItem(
  { quantity, unit, price, currency }: ShoppingItem,
  language: Language
): string {
  const quantityText = formatDecimal(quantity, language) + (unit === 'kg' ? ' kg' : '');
  const priceText = price
    ? `${formatAmountInput(price, language)} ${getCurrencySymbol(currency)}`
    : i18n.t('shopping.noPrice', { lng: language });
  return `${quantityText} × ${priceText}`;
}

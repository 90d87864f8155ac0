import { expect, it } from 'vitest';
import {
  formatMoney,
  formatPercent,
  formatRate,
  formatShortRate,
  formatUngroupedDecimal,
} from '../formatNumber';

it.each([
  ['1234.56', 'VES', 'es', '1.234,56 Bs'],
  ['1234.56', 'VES', 'en', '1,234.56 Bs'],
  ['400000', 'COP', 'es', '400.000 COP'],
  ['-123.456', 'USD', 'es', '-123,46 USD'],
  ['-0.001', 'USD', 'es', '0,00 USD'],
  ['950770399999049.23', 'VES', 'es', '950.770.399.999.049,23 Bs'],
])('formats %s %s in %s as %s', (amount, currency, language, expected) => {
  expect(formatMoney(amount, currency, language)).toBe(expected);
});

it('omits grouping from a copied number', () => {
  expect(formatUngroupedDecimal('11884.63', 'es')).toBe('11884,63');
});

it.each([
  ['40', '40,00'],
  ['954.02442394', '954,02442394'],
])('formats the full rate %s as %s', (rate, expected) => {
  expect(formatRate(rate, 'es')).toBe(expected);
});

it.each([
  ['1006.03263992', '1.006,03'],
  ['0.88712401', '0,8871'],
])('formats the short rate %s as %s', (rate, expected) => {
  expect(formatShortRate(rate, 'es')).toBe(expected);
});

it.each([
  ['es', '25,0 %'],
  ['en', '25.0%'],
])('formats a percentage in %s as %s', (language, expected) => {
  expect(formatPercent('25.0', language)).toBe(expected);
});

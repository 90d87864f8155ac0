import { BASES, getEffectiveBasis, type Basis, type CurrencyPair } from '@morocota/core';
import { useTranslation } from '~/shared/i18n';
import type { Option } from '~/shared/ui';

/** Lists the bases that give `pair` different results, and the one in effect. Without a pair, both. */
export function useBasisOptions(
  chosenBasis: Basis,
  pair?: CurrencyPair
): { basis: Basis; options: Option<string>[] } {
  const { t } = useTranslation();
  const resolveBasis = (basis: Basis): Basis =>
    pair ? getEffectiveBasis(pair.sourceCurrency, pair.targetCurrency, basis) : basis;
  return {
    basis: resolveBasis(chosenBasis),
    options: [...new Set(BASES.map(resolveBasis))].map((value) => ({
      value,
      label: t(`rates.bases.${value}`),
    })),
  };
}

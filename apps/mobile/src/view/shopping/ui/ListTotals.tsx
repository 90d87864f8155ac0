import {
  Decimal,
  getBudgetRemainder,
  getShoppingTotal,
  type Budget,
  type ShoppingItem,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RateCaption, RateChip, type RateSelection } from '~/entity/rate';
import { updateShoppingList } from '~/entity/shopping-item';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { AppText, TotalLines } from '~/shared/ui';

interface ListTotalsProps {
  items: ShoppingItem[];
  budget: Budget | null;
  selection: RateSelection;
}

export function ListTotals({ items, budget, selection }: ListTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totalCurrencies } = useRegionFeatures();
  const unpricedCount = items.filter(({ price }) => price === null).length;
  const lines = totalCurrencies.map((currency) => {
    const total = getShoppingTotal(items, currency, selection);
    return total ? formatMoney(total, currency) : '—';
  });

  function renderRemainder(): ReactNode {
    const remainder = budget && getBudgetRemainder(items, budget, selection);
    if (!remainder) return null;
    const isExceeded = Decimal(remainder).lt(0);
    const amount = formatMoney(Decimal(remainder).abs().toFixed(), budget.currency);
    return (
      <AppText variant="label" tone={isExceeded ? 'danger' : 'accent'}>
        {t(isExceeded ? 'shopping.exceeded' : 'shopping.remaining', { amount })}
      </AppText>
    );
  }

  return (
    <View className="gap-1 rounded-2xl bg-card px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="max-w-[45%]">
          <RateChip
            selection={selection}
            onChange={(rateChoice) => updateShoppingList({ rateChoice })}
          />
        </View>
        <TotalLines className="flex-1" lines={lines} />
      </View>
      <RateCaption selection={selection} sourceCurrency="USD" targetCurrency="VES" />
      {renderRemainder()}
      {unpricedCount > 0 && (
        <AppText variant="caption" tone="warning">
          {t('shopping.unpriced', { count: unpricedCount })}
        </AppText>
      )}
    </View>
  );
}

import { PRICE_CURRENCIES } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { shoppingStore, updateShoppingList } from '~/entity/shopping-item';
import { useTranslation } from '~/shared/i18n';
import {
  AmountField,
  Button,
  CurrencyChip,
  Screen,
  useAmountInput,
  useDiscardGuard,
} from '~/shared/ui';

export function BudgetPage(): ReactNode {
  const { t } = useTranslation();
  const { budget } = shoppingStore.useValue();
  const { amount, isInvalid, fieldProps } = useAmountInput(budget?.amount);
  const [currency, setCurrency] = useState(budget?.currency ?? 'USD');
  const editedBudget = amount ? { amount, currency } : null;
  const { dialog, closeScreen } = useDiscardGuard(
    editedBudget?.amount !== budget?.amount || editedBudget?.currency !== budget?.currency
  );

  function saveBudget(): void {
    updateShoppingList({ budget: editedBudget });
    closeScreen();
  }

  return (
    <Screen
      title={t('shopping.budget')}
      footer={<Button label={t('common.save')} isDisabled={isInvalid} onPress={saveBudget} />}>
      <AmountField
        autoFocus
        label={t('payments.amount')}
        hint={t('shopping.budgetHint')}
        accessory={
          <CurrencyChip
            title={t('payments.currency')}
            currencies={PRICE_CURRENCIES}
            value={currency}
            onChange={setCurrency}
          />
        }
        {...fieldProps}
      />
      {dialog}
    </Screen>
  );
}

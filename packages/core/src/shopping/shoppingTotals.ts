import { Decimal, roundAmount, type Currency, type Money } from '../money';
import { negateMoney, sumMoney, type RateContext } from '../rates';
import type { Budget, ShoppingItem } from './shoppingList';

function listItemCosts(items: readonly ShoppingItem[]): Money[] {
  return items.flatMap(({ price, quantity, currency }) =>
    price ? { amount: Decimal(price).times(quantity).toFixed(), currency } : []
  );
}

/** Sums the priced items before rounding. Returns null when a required rate is missing. */
export function getShoppingTotal(
  items: readonly ShoppingItem[],
  currency: Currency,
  context: RateContext
): string | null {
  const total = sumMoney(listItemCosts(items), currency, context);
  return total && roundAmount(total, currency);
}

/** Returns what remains in the budget's currency. It is negative when the budget is exceeded. */
export function getBudgetRemainder(
  items: readonly ShoppingItem[],
  budget: Budget,
  context: RateContext
): string | null {
  const remainder = sumMoney(
    [budget, ...listItemCosts(items).map(negateMoney)],
    budget.currency,
    context
  );
  return remainder && roundAmount(remainder, budget.currency);
}

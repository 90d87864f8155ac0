import {
  formatAmountInput,
  parseAmount,
  type Language,
  type ParseAmountOptions,
} from '@morocota/core';
import { useState } from 'react';
import { useFormatters } from '../i18n';
import type { AmountFieldProps } from './AmountField';

export interface AmountInput {
  /** Null while the text is empty or invalid. */
  amount: string | null;
  /** True for text that is neither empty nor an amount. A result must not ignore such a field. */
  isInvalid: boolean;
  fieldProps: Pick<AmountFieldProps, 'value' | 'onChangeText' | 'parseOptions'>;
  resetText(): void;
}

/** The state of an `AmountField`. It follows `defaultAmount` until the user types. */
export function useAmountInput(
  defaultAmount: string | null = null,
  parseOptions?: ParseAmountOptions
): AmountInput {
  const { language } = useFormatters();
  // "1.500" is another amount in the other language, so the text keeps the language it was typed in.
  const [entry, setEntry] = useState<{ text: string; language: Language } | null>(null);
  const result = entry && parseAmount(entry.text, entry.language, parseOptions);
  const typedAmount = result?.isValid ? result.amount : null;
  const amount = entry ? typedAmount : defaultAmount;
  const value =
    amount && entry?.language !== language
      ? formatAmountInput(amount, language, parseOptions)
      : (entry?.text ?? '');

  return {
    amount,
    isInvalid: amount === null && value.trim() !== '',
    fieldProps: { value, parseOptions, onChangeText: (text) => setEntry({ text, language }) },
    resetText: () => setEntry(null),
  };
}

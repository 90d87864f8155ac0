import { formatAmountInput, parseAmount, type ParseAmountOptions } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { useFormatters, useTranslation } from '../i18n';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  parseOptions?: ParseAmountOptions;
}

/** Keeps the text as typed. On blur it shows the parsed amount, or why the text is not one. */
export function AmountField({
  value,
  onChangeText,
  parseOptions,
  error,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const result = parseAmount(value, language, parseOptions);
  const parseError =
    isFocused || result.isValid || result.error === 'empty' ? undefined : t(`form.${result.error}`);

  function handleBlur(): void {
    setIsFocused(false);
    if (result.isValid) onChangeText(formatAmountInput(result.amount, language, parseOptions));
  }

  return (
    <TextField
      isMonospace
      inputMode="decimal"
      returnKeyType="done"
      placeholder="0"
      value={value}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      error={parseError ?? error}
      {...fieldProps}
    />
  );
}

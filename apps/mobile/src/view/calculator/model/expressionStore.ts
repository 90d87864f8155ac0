import { applyKeypadKey, parseAmount, type KeypadKey } from '@morocota/core';
import { getStringAsync } from 'expo-clipboard';
import { create } from 'zustand';
import { i18n } from '~/shared/i18n';
import { settingsStore } from '~/shared/settings';
import { showToast } from '~/shared/ui';

/** Outside React state, so that a key press renders only the components that show the amount. */
export const useExpressionStore = create(() => ({ expression: '' }));

export function pressKey(key: KeypadKey): void {
  useExpressionStore.setState(({ expression }) => ({
    expression: applyKeypadKey(expression, key),
  }));
}

export async function pasteAmount(): Promise<void> {
  const result = parseAmount(await getStringAsync(), settingsStore.getValue().language);
  if (result.isValid) useExpressionStore.setState({ expression: result.amount });
  else
    showToast(
      i18n.t(result.error === 'empty' ? 'calculator.nothingToPaste' : `form.${result.error}`)
    );
}

import { formatUngroupedDecimal } from '@morocota/core';
import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n';
import { settingsStore } from '../settings';
import { showToast } from './ToastHost';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(i18n.t(isCopied ? 'common.copied' : 'common.copyFailed'));
}

export function copyAmount(amount: string): Promise<void> {
  return copyText(formatUngroupedDecimal(amount, settingsStore.getValue().language));
}

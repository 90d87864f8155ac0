import type { CurrencyPair, Remittance } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatProfileText, useProfiles } from '~/entity/payment-profile';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { Button, PickerChip } from '~/shared/ui';

export function ShareRemittanceButton({
  remittance: { totalAmount, receivedAmount },
  pair,
}: {
  remittance: Remittance;
  pair: CurrencyPair;
}): ReactNode {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormatters();
  const { sharing } = useServices();
  const recipients = useProfiles().filter(({ currency }) => currency === pair.targetCurrency);
  const [recipientId, setRecipientId] = useState('');
  const recipient = recipients.find(({ id }) => id === recipientId);

  function shareRemittance(): Promise<unknown> {
    const summary = t('tools.remit.summary', {
      total: formatMoney(totalAmount, pair.sourceCurrency),
      received: formatMoney(receivedAmount, pair.targetCurrency),
    });
    return sharing.shareText(
      recipient
        ? `${summary}\n\n${formatProfileText(recipient, receivedAmount, language)}`
        : summary
    );
  }

  return (
    <View className="flex-row gap-2.5">
      {recipients.length > 0 && (
        <PickerChip
          title={t('tools.remit.recipient')}
          options={[
            { value: '', label: t('tools.remit.noRecipient') },
            ...recipients.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={recipient?.id ?? ''}
          onChange={setRecipientId}
        />
      )}
      <Button className="grow" label={t('common.share')} onPress={shareRemittance} />
    </View>
  );
}

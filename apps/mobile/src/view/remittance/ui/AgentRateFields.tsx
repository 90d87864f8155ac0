import { getCurrencySymbol, getExchangeRate, type CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { getRateChoice, RateCaption, useCustomRateOptions } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { AmountField, Notice, PickerChip } from '~/shared/ui';
import type { AgentRate } from '../model/useAgentRate';

export function AgentRateFields({
  agentRate,
  pair,
}: {
  agentRate: AgentRate;
  pair: CurrencyPair;
}): ReactNode {
  const { t } = useTranslation();
  const { input, direction, setDirection, selection, setRateChoice } = agentRate;
  const customOptions = useCustomRateOptions(selection.customRates);
  const [source, target] = [pair.sourceCurrency, pair.targetCurrency].map(getCurrencySymbol);

  function renderFallbackRate(): ReactNode {
    return (
      <>
        {getExchangeRate({ ...selection, ...pair }) ? (
          <RateCaption selection={selection} {...pair} />
        ) : (
          <Notice message={t('tools.remit.missingRate')} />
        )}
        {customOptions.length > 0 && (
          <PickerChip
            title={t('rates.rate')}
            options={[{ value: 'p2p', label: t('tools.remit.market') }, ...customOptions]}
            value={getRateChoice(selection)}
            onChange={setRateChoice}
          />
        )}
      </>
    );
  }

  return (
    <>
      <AmountField
        label={t('tools.remit.agentRate')}
        hint={input.amount ? undefined : t('tools.remit.agentHint')}
        accessory={
          <PickerChip
            title={t('tools.remit.direction')}
            options={[
              { value: 'target_per_source', label: `${target}/${source}` },
              { value: 'source_per_target', label: `${source}/${target}` },
            ]}
            value={direction}
            onChange={setDirection}
          />
        }
        {...input.fieldProps}
      />
      {!input.amount && renderFallbackRate()}
    </>
  );
}

import { BANKS, isVenezuelanBankCode, type ProfileFormValues } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { formatBank } from '~/entity/payment-profile';
import { useTranslation } from '~/shared/i18n';
import { FormTextField, Notice, SelectField, translateFieldError } from '~/shared/ui';

const OTHER_BANK = 'other';
const BANK_OPTIONS = BANKS.map(({ code, aliases }) => ({
  value: code,
  label: formatBank(code),
  description: aliases.join(', '),
}));

export function BankField(): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: bank, onChange: setBank },
    fieldState,
  } = useController<ProfileFormValues, 'bank'>({ name: 'bank' });
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isListed = BANKS.some(({ code }) => code === bank);
  const isOther = !isListed && (isOtherChosen || bank !== '');

  function selectBank(value: string): void {
    setIsOtherChosen(value === OTHER_BANK);
    setBank(value === OTHER_BANK ? '' : value);
  }

  return (
    <>
      <SelectField
        label={t('payments.fields.bank')}
        options={[...BANK_OPTIONS, { value: OTHER_BANK, label: t('payments.otherBank') }]}
        value={isOther ? OTHER_BANK : bank}
        onChange={selectBank}
        error={isOther ? undefined : translateFieldError(fieldState.error)}
      />
      {isOther && (
        <FormTextField
          name="bank"
          label={t('payments.otherBankField')}
          onFocus={() => setIsOtherChosen(true)}
        />
      )}
      {isOther && isVenezuelanBankCode(bank) && <Notice message={t('payments.unlistedBank')} />}
    </>
  );
}

import { MAX_CLOSURE_REASON_LENGTH, type Station } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import {
  Button,
  OptionRow,
  Question,
  RowGroup,
  Screen,
  TextField,
  useDiscardGuard,
} from '~/shared/ui';
import { useContributions } from '../model/useContributions';
import { useSignedInAction } from '../model/useSignedInAction';
import { ContributionError } from './ContributionError';

const PRESET_REASONS = ['noFuel', 'noPower', 'awaitingTanker', 'systemDown'] as const;

export function ReportClosureForm({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending, error } = useSignedInAction();
  const { sendReport } = useContributions(station);
  const [presetReason, setPresetReason] = useState<string | null>(null);
  const [typedReason, setTypedReason] = useState('');
  const { dialog, closeScreen } = useDiscardGuard(typedReason !== '');
  const reason = presetReason ?? typedReason.trim();
  const isTooLong = reason.length > MAX_CLOSURE_REASON_LENGTH;

  function handleChangeText(text: string): void {
    setTypedReason(text);
    setPresetReason(null);
  }

  return (
    <Screen
      title={t('contribution.report')}
      footer={
        <>
          <ContributionError error={error} />
          <Button
            label={t('contribution.send')}
            isDisabled={reason === '' || isTooLong}
            isLoading={isPending}
            onPress={() => runAction(() => sendReport(reason).then(closeScreen))}
          />
        </>
      }>
      <Question title={t('contribution.reportQuestion')} help={t('contribution.reportHelp')} />
      <RowGroup>
        {PRESET_REASONS.map((key) => t(`contribution.reasons.${key}`)).map((label) => (
          <OptionRow
            key={label}
            label={label}
            isChecked={label === presetReason}
            onPress={() => setPresetReason(label)}
          />
        ))}
      </RowGroup>
      <TextField
        label={t('contribution.otherReason')}
        value={typedReason}
        onChangeText={handleChangeText}
        hint={`${typedReason.length}/${MAX_CLOSURE_REASON_LENGTH}`}
        error={isTooLong ? t('form.too_long') : undefined}
      />
      {dialog}
    </Screen>
  );
}

import { addDays, bulletinRequestSchema } from '@morocota/core';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useAreaOptions } from '~/entity/municipality';
import { VALIDITIES } from '~/entity/operator';
import { useToday } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { toggleItem } from '~/shared/lib/toggleItem';
import {
  Button,
  DigitGrid,
  FieldFrame,
  IconButton,
  Screen,
  SegmentedControl,
  SelectField,
  SwitchRow,
  TextField,
  translateFieldError,
} from '~/shared/ui';
import type { BulletinDraft } from '../model/useBulletinDraft';

export function PostStep({
  draft,
  onContinue,
}: {
  draft: BulletinDraft;
  onContinue(): void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const areaOptions = useAreaOptions();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { fields, request, updateFields } = draft;
  const issues = bulletinRequestSchema.safeParse(request).error?.issues ?? [];
  const dayOptions = [
    { value: today, label: t('operator.days.today') },
    { value: addDays(today, 1), label: t('operator.days.tomorrow') },
  ];

  function getFieldError(field: string): string | undefined {
    const issue = isSubmitted ? issues.find(({ path }) => path[0] === field) : undefined;
    return issue && translateFieldError({ type: issue.code, message: issue.message });
  }

  function handleContinue(): void {
    setIsSubmitted(true);
    if (issues.length === 0) onContinue();
  }

  return (
    <Screen
      title={t('operator.newBulletin')}
      footer={<Button label={t('operator.chooseStations')} onPress={handleContinue} />}>
      <SelectField
        label={t('operator.area')}
        options={areaOptions}
        value={request.areaCode}
        onChange={draft.selectArea}
        error={getFieldError('areaCode')}
      />
      <TextField
        multiline
        label={t('operator.post')}
        value={request.text}
        onChangeText={(text) => updateFields({ text })}
        error={getFieldError('text')}
        accessory={
          <IconButton
            icon="clipboard-outline"
            tone="accent"
            label={t('common.paste')}
            onPress={async () => updateFields({ text: request.text + (await getStringAsync()) })}
          />
        }
      />
      <TextField
        label={t('operator.source')}
        value={request.source}
        onChangeText={(source) => updateFields({ source })}
        error={getFieldError('source')}
      />
      <SegmentedControl
        label={t('operator.day')}
        options={dayOptions}
        value={fields.date}
        onChange={(date) => updateFields({ date })}
      />
      {!fields.hasNoService && (
        <FieldFrame label={t('operator.digits')}>
          <DigitGrid
            role="checkbox"
            selectedDigits={fields.digits}
            onPressDigit={(digit) => updateFields({ digits: toggleItem(fields.digits, digit) })}
          />
        </FieldFrame>
      )}
      <SwitchRow
        label={t('operator.noService')}
        value={fields.hasNoService}
        onChange={(hasNoService) => updateFields({ hasNoService })}
      />
      <SelectField
        label={t('operator.validity')}
        options={VALIDITIES.map((value) => ({ value, label: t(`operator.validities.${value}`) }))}
        value={fields.validity}
        onChange={(validity) => updateFields({ validity })}
      />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useSettingPickers } from '~/entity/setting';
import { useTranslation } from '~/shared/i18n';
import { useHardwareBack } from '~/shared/lib/useHardwareBack';
import { refreshLocation } from '~/shared/location';
import { useServices } from '~/shared/services';
import { settingsStore, updateSettings } from '~/shared/settings';
import { Button, Notice, Question, ScreenFrame, ScreenHeader, StorageNotice } from '~/shared/ui';
import { OptionCards } from './OptionCards';

const STEPS = ['language', 'region', 'theme', 'location'] as const;

export function SetupAssistant(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const pickers = useSettingPickers();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'location';

  const showPreviousStep = stepIndex > 0 ? (): void => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  async function allowLocation(): Promise<void> {
    await location.requestPermission();
    updateSettings({ onboarded: true });
    await refreshLocation(location);
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('setup.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
          onBack={showPreviousStep}
        />
      }
      footer={
        step === 'location' ? (
          <>
            <Button
              variant="secondary"
              label={t('setup.skipLocation')}
              onPress={() => updateSettings({ onboarded: true })}
            />
            <Button label={t('setup.allowLocation')} onPress={allowLocation} />
          </>
        ) : (
          <Button label={t('common.continue')} onPress={() => setStepIndex(stepIndex + 1)} />
        )
      }>
      <StorageNotice store={settingsStore} />
      <Question title={t(`setup.${step}.title`)} help={t(`setup.${step}.help`)} />
      {step === 'location' ? (
        <>
          <Notice tone="accent" icon="earth-outline" message={t('setup.regionUse')} />
          <Notice tone="accent" icon="car-outline" message={t('setup.stationUse')} />
          <Notice
            tone="content-secondary"
            icon="lock-closed-outline"
            message={t('setup.privacy')}
          />
        </>
      ) : (
        <OptionCards {...pickers[step]} />
      )}
    </ScreenFrame>
  );
}

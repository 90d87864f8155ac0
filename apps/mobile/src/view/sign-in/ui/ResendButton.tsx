import type { ReactNode } from 'react';
import { formatCountdown, useTranslation } from '~/shared/i18n';
import { useRemainingSeconds } from '~/shared/lib/useRemainingSeconds';
import { AppText, TextButton } from '~/shared/ui';

export function ResendButton({
  delaySeconds,
  onPress,
}: {
  delaySeconds: number;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(delaySeconds);
  if (remainingSeconds > 0)
    return (
      <AppText variant="caption">
        {t('account.resendIn', { time: formatCountdown(remainingSeconds) })}
      </AppText>
    );
  return <TextButton icon="refresh" label={t('account.resend')} onPress={onPress} />;
}

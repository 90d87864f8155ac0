import { emailSchema } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { getErrorMessage, useTranslation } from '~/shared/i18n';
import { Button, Question, Screen, TextField } from '~/shared/ui';
import { useCodeRequest, type SentCode } from '../model/useCodeRequest';

interface EmailStepProps {
  emailText: string;
  onChangeText(text: string): void;
  onSent(sentCode: SentCode): void;
}

export function EmailStep({ emailText, onChangeText, onSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const request = useCodeRequest(onSent);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = emailSchema.safeParse(emailText).data;
  const requestError = request.error ? getErrorMessage(request.error) : undefined;

  function submitEmail(): void {
    setIsSubmitted(true);
    if (email && !request.isPending) request.mutate(email);
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button label={t('account.sendCode')} isLoading={request.isPending} onPress={submitEmail} />
      }>
      <Question title={t('account.emailQuestion')} help={t('account.emailHelp')} />
      <TextField
        label={t('account.email')}
        value={emailText}
        onChangeText={onChangeText}
        onSubmitEditing={submitEmail}
        error={isSubmitted && !email ? t('form.invalid_email') : requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}

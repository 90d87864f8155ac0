import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@morocota/core';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { postCodeVerification } from '~/entity/account';
import { useApiClient } from '~/shared/api';
import { getErrorMessage, useTranslation } from '~/shared/i18n';
import { useGoBack } from '~/shared/lib/useGoBack';
import { useSession } from '~/shared/session';
import { Button, ErrorNotice, Question, Screen, TextButton, TextField } from '~/shared/ui';
import { useCodeRequest, type SentCode } from '../model/useCodeRequest';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  sentCode: SentCode;
  onSent(sentCode: SentCode): void;
  onChangeEmail(): void;
}

export function CodeStep({
  sentCode: { email, resendDelaySeconds },
  onSent,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { startSession } = useSession();
  const goBack = useGoBack();
  const resend = useCodeRequest(onSent);
  const [code, setCode] = useState('');
  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const { token } = await postCodeVerification(apiClient, { email, code: enteredCode });
      await startSession(token);
    },
    onSuccess: goBack,
  });

  function handleChangeText(text: string): void {
    const enteredCode = extractSignInCode(text);
    setCode(enteredCode);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code)
      verification.mutate(enteredCode);
  }

  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.verify')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }>
      <Question title={t('account.codeQuestion')} help={t('account.codeHelp', { email })} />
      <TextField
        isMonospace
        label={t('account.code')}
        value={code}
        onChangeText={handleChangeText}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <TextButton
          icon="clipboard-outline"
          label={t('common.paste')}
          onPress={async () => handleChangeText(await getStringAsync())}
        />
        <TextButton label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
      <ErrorNotice error={resend.error} />
      {!resend.isPending && (
        <ResendButton
          key={resend.submittedAt}
          delaySeconds={resend.isError ? 0 : resendDelaySeconds}
          onPress={() => resend.mutate(email)}
        />
      )}
    </Screen>
  );
}

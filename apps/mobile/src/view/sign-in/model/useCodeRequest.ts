import { CODE_RESEND_DELAY_MS, SECOND_MS } from '@morocota/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { postCodeRequest } from '~/entity/account';
import { hasErrorCode, useApiClient } from '~/shared/api';
import { useSetting } from '~/shared/settings';

const RESEND_DELAY_SECONDS = CODE_RESEND_DELAY_MS / SECOND_MS;

export interface SentCode {
  email: string;
  resendDelaySeconds: number;
}

export function useCodeRequest(
  onSent: (sentCode: SentCode) => void
): UseMutationResult<SentCode, Error, string> {
  const apiClient = useApiClient();
  const language = useSetting('language');

  async function requestCode(email: string): Promise<SentCode> {
    try {
      await postCodeRequest(apiClient, { email, language });
      return { email, resendDelaySeconds: RESEND_DELAY_SECONDS };
    } catch (error) {
      // A delay this short means that a code was sent within the last minute, so the user can enter it.
      const delaySeconds = hasErrorCode(error, 'too_many_codes')
        ? error.retryAfterSeconds
        : undefined;
      if (delaySeconds && delaySeconds <= RESEND_DELAY_SECONDS)
        return { email, resendDelaySeconds: delaySeconds };
      throw error;
    }
  }

  return useMutation({ mutationFn: requestCode, onSuccess: (sentCode) => onSent(sentCode) });
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { deleteAccount, postSignOut, useAccountQuery } from '~/entity/account';
import { useApiClient } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useSession } from '~/shared/session';
import { ErrorNotice, MenuRow, RowGroup, showToast, useConfirmDialog } from '~/shared/ui';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { token, endSession } = useSession();
  const account = useAccountQuery().data;
  const { dialog, openDialog } = useConfirmDialog();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(apiClient).then(endSession),
    onSuccess: () => showToast(t('account.deleted')),
  });

  async function signOut(): Promise<void> {
    showToast(t('account.signedOut'));
    // Offline, the revocation fails, but the only copy of the token is still deleted.
    await Promise.allSettled([postSignOut(apiClient), endSession()]);
  }

  function confirmDeletion(): void {
    openDialog({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(),
    });
  }

  if (!token) {
    return (
      <RowGroup>
        <MenuRow
          icon="person-outline"
          label={t('account.signIn')}
          description={t('account.signInHelp')}
          onPress={() => router.navigate('/sign-in')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('account.signOut')}
          description={account?.email}
          onPress={signOut}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t('account.delete')}
          onPress={confirmDeletion}
        />
      </RowGroup>
      <ErrorNotice error={deletion.error} />
      {dialog}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { useServices, type Sharing } from '~/shared/services';
import { MenuRow, Notice, RowGroup, showToast } from '~/shared/ui';
import {
  exportBackup,
  importBackup,
  type BackupError,
  type BackupOutcome,
} from '../model/transferBackup';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [error, setError] = useState<BackupError | null>(null);

  async function runTransfer(
    transferBackup: (service: Sharing) => Promise<BackupOutcome>
  ): Promise<void> {
    setError(null);
    const outcome = await transferBackup(sharing).catch(() => 'storage' as const);
    if (outcome === 'imported') showToast(t('backup.imported'));
    else if (outcome !== 'exported' && outcome !== 'cancelled') setError(outcome);
  }

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="share-outline"
          label={t('backup.export')}
          description={t('backup.exportHelp')}
          onPress={() => runTransfer(exportBackup)}
        />
        <MenuRow
          icon="download-outline"
          label={t('backup.import')}
          description={t('backup.importHelp')}
          onPress={() => runTransfer(importBackup)}
        />
      </RowGroup>
      {error && <Notice tone="danger" message={t(`backup.errors.${error}`)} />}
    </>
  );
}

import {
  getCaracasDate,
  MAX_BACKUP_BYTES,
  mergeUserData,
  parseBackup,
  serializeBackup,
  type BackupResult,
} from '@morocota/core';
import { getNow } from '~/shared/clock';
import type { Sharing } from '~/shared/services';
import { readUserData, writeUserData } from './userData';

export type BackupError = NonNullable<BackupResult['error']> | 'too_large' | 'storage';
export type BackupOutcome = BackupError | 'exported' | 'imported' | 'cancelled';

export async function exportBackup(sharing: Sharing): Promise<BackupOutcome> {
  const json = serializeBackup(readUserData());
  // The other phone would refuse it.
  if (new TextEncoder().encode(json).length > MAX_BACKUP_BYTES) return 'too_large';
  await sharing.shareJsonFile(`morocota-${getCaracasDate(getNow())}.json`, json);
  return 'exported';
}

export async function importBackup(sharing: Sharing): Promise<BackupOutcome> {
  const file = await sharing.pickTextFile(MAX_BACKUP_BYTES);
  if (file.status !== 'picked') return file.status;

  const { data, error } = parseBackup(file.text);
  if (error) return error;

  const previousData = readUserData();
  if (await writeUserData(mergeUserData(previousData, data))) return 'imported';
  await writeUserData(previousData);
  return 'storage';
}

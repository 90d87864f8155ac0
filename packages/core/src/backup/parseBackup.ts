import { z } from 'zod';
import { paymentProfileSchema, profileFormSchema } from '../payments';
import { customRateSchema } from '../rates';
import { budgetSchema, knownProductSchema, shoppingItemSchema } from '../shopping';

export const MAX_BACKUP_BYTES = 2_000_000;
const BACKUP_FORMAT = 'morocota-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const userDataSchema = z.object({
  // A damaged digit would send money to another person, so the details are validated again.
  paymentProfiles: z.array(
    paymentProfileSchema
      .refine((profile) => profileFormSchema.safeParse(profile).success)
      .transform((profile) => ({ ...profile, ...profileFormSchema.parse(profile) }))
  ),
  defaultProfileId: z.string().nullable(),
  shoppingItems: z.array(shoppingItemSchema),
  budget: budgetSchema.nullable(),
  knownProducts: z.array(knownProductSchema),
  customRates: z.array(customRateSchema),
});
export type UserData = z.infer<typeof userDataSchema>;

export type BackupResult =
  | { data: UserData; error?: undefined }
  | { data?: undefined; error: 'not_a_backup' | 'newer_version' | 'damaged' };

export function serializeBackup(data: UserData): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...data });
}

export function parseBackup(text: string): BackupResult {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return { error: text.includes(BACKUP_FORMAT) ? 'damaged' : 'not_a_backup' };
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) return { error: 'not_a_backup' };
  if (header.version > BACKUP_VERSION) return { error: 'newer_version' };
  const { data } = userDataSchema.safeParse(json);
  return data ? { data } : { error: 'damaged' };
}

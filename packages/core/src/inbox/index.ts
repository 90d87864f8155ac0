import { z } from 'zod';
import { createTolerantListSchema, instantSchema } from '../api';

export const INBOX_KINDS = ['notification', 'coupon', 'release'] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

const inboxItemSchema = z.object({
  id: z.string(),
  kind: z.enum(INBOX_KINDS),
  title: z.string(),
  body: z.string(),
  code: z.string().nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema.nullable(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;
export const inboxSchema = createTolerantListSchema(inboxItemSchema);

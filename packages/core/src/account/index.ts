import { z } from 'zod';
import { idSchema, instantSchema } from '../api';
import { LANGUAGES } from '../locale';
import { MINUTE_MS } from '../time';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('es'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z.object({ token: z.string().min(1) });

export const accountSchema = z.object({
  email: z.string(),
  isOperator: z.boolean(),
  /** This user's active reports, which the user can withdraw. */
  closureReports: z.array(z.object({ stationId: idSchema, expiresAt: instantSchema })),
});
export type Account = z.infer<typeof accountSchema>;

/** Extracts the digits of a code from typed text, or from a pasted sentence of the email. */
export function extractSignInCode(text: string): string {
  const codeText = text.match(/\b\d{3}[ -]?\d{3}\b/)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

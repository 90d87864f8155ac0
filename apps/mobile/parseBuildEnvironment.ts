import { z } from 'zod';
import type { BuildConfig } from './src/shared/services/buildConfig';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'expected an https:// URL' });
const fieldSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  API_URL: httpsUrlSchema,
  APP_LINK: httpsUrlSchema.optional(),
  DONATION_ADDRESSES: z
    .string()
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue('expected a JSON array of { currency, network, address }');
        return z.NEVER;
      }
    })
    .pipe(z.array(z.object({ currency: fieldSchema, network: fieldSchema, address: fieldSchema })))
    .default([]),
});

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseBuildEnvironment(
  environment: Record<string, string | undefined>
): BuildConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  );
  if (!result.success)
    throw new Error(`Invalid build configuration.\n${z.prettifyError(result.error)}`);
  const { API_URL, APP_LINK, DONATION_ADDRESSES } = result.data;
  return { apiUrl: API_URL, appLink: APP_LINK, donationAddresses: DONATION_ADDRESSES };
}

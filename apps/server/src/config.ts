import { z } from 'zod';
import { InputError } from './InputError';
import { P2P_SOURCE_NAMES, type P2pSourceName, type RateSourceName } from './rates/sourceNames';

export interface Config {
  databaseUrl: string;
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  /** Express's `trust proxy`: a count of proxies, or a comma-separated list of addresses. */
  trustProxy: number | string;
  logLevel: string;
  p2pSources: P2pSourceName[];
  sourceOrigins: Record<RateSourceName, string>;
  /** How long a process reuses an encoded rate response. */
  responseCacheTtlMs: number;
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65535)).default(3000),
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => value !== 'true',
      'expected a proxy count or addresses; "true" would trust a forged X-Forwarded-For'
    )
    .transform((value) => (value === 'false' ? '0' : value))
    .transform((value) => (/^\d*$/.test(value) ? Number(value) : value))
    .default(0),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  P2P_SOURCES: z
    .string()
    .transform((value) => [...new Set(value.toLowerCase().match(/[^\s,]+/g))])
    .pipe(z.array(z.enum(P2P_SOURCE_NAMES)))
    .default([...P2P_SOURCE_NAMES]),
  BCV_URL: httpUrlSchema.default('https://www.bcv.org.ve'),
  BINANCE_URL: httpUrlSchema.default('https://p2p.binance.com'),
  OKX_URL: httpUrlSchema.default('https://www.okx.com'),
  BYBIT_URL: httpUrlSchema.default('https://api2.bybit.com'),
});

/** Throws an `InputError` that names each invalid variable. It omits values, which can be secret. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${String(issue.path[0])}: ${issue.message}`
    );
    throw new InputError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    p2pSources: variables.P2P_SOURCES,
    sourceOrigins: {
      bcv: variables.BCV_URL,
      binance: variables.BINANCE_URL,
      okx: variables.OKX_URL,
      bybit: variables.BYBIT_URL,
    },
    responseCacheTtlMs: 1000,
  };
}

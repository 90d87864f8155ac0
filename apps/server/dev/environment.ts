/** The required variables, with values for development and tests. */
export const DEVELOPMENT_ENVIRONMENT = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Morocota <no-reply@morocota.test>',
};

export function getSourceEnvironment(origin: string): NodeJS.ProcessEnv {
  return { BCV_URL: origin, BINANCE_URL: origin, OKX_URL: origin, BYBIT_URL: origin };
}

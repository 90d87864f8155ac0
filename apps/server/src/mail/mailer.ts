import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** The default `timeoutMs` reports a hung SMTP server before the app's 10 s timeout. */
export function createMailer(smtpUrl: string, mailFrom: string, timeoutMs = 8000): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: mailFrom }
  );
}

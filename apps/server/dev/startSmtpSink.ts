import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../src/mail/mailer';

/** Starts an SMTP server on loopback that passes each message to `onMessage` and delivers none. */
export async function startSmtpSink(
  onMessage: (message: MailMessage) => void
): Promise<{ url: string; close(): Promise<void> }> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, acceptMessage) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      onMessage({
        to: session.envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
      });
      acceptMessage();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

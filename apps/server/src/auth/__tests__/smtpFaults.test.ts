import { once } from 'node:events';
import { createServer } from 'node:net';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';
import { createMailer } from '../../mail/mailer';

const context = await setUpTestContext();

function requestCode(mailer) {
  return request(createApp({ ...context, mailer }))
    .post('/auth/request')
    .send({ email: 'ana@example.com' });
}

async function createFaultyMailer(handleConnection) {
  // The client resets the connection during an oversized reply.
  const server = createServer((socket) => handleConnection(socket.on('error', () => undefined)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return createMailer(`smtp://127.0.0.1:${server.address().port}`, context.config.mailFrom, 300);
}

describe.each([
  ['hangs', () => undefined],
  ['hangs after its greeting', (socket) => socket.write('220 ready\r\n')],
  ['refuses access', (socket) => socket.end('554 Access denied for ana@example.com\r\n')],
  ['limits the rate', (socket) => socket.end('421 Too many messages\r\n')],
  ['sends an empty reply', (socket) => socket.end()],
  ['sends a truncated reply', (socket) => socket.end('22')],
  ['sends an oversized reply', (socket) => socket.write('2'.repeat(3_000_000))],
])('when the SMTP server %s', (_title, handleConnection) => {
  it('answers 503 with mail_failed', async () => {
    expect(await requestCode(await createFaultyMailer(handleConnection))).toMatchObject({
      status: 503,
      body: { code: 'mail_failed' },
    });
  });

  it('does not start the resend delay', async () => {
    await requestCode(await createFaultyMailer(handleConnection));

    expect((await requestCode(context.mailer)).status).toBe(204);
  });

  it('does not log the email', async () => {
    await requestCode(await createFaultyMailer(handleConnection));

    expect(context.logLines.join()).not.toContain('ana@');
  });
});

import request from 'supertest';
import { beforeEach } from 'vitest';
import { createApp } from '../src/createApp';
import { createOperatorToken } from './fixtures/commands';
import { setUpTestContext } from './setUpTestContext';

/** Starts each test on Friday 2027-01-08 at 10:00 in Caracas, with a client signed in as an operator. */
export async function setUpOperatorClient() {
  const context = await setUpTestContext();
  const app = createApp(context);
  let token: string;

  beforeEach(async () => {
    context.clock.setNow('2027-01-08T10:00:00-04:00');
    token = await createOperatorToken(context);
  });

  return {
    context,
    sendRequest: (method: string, path: string, body?: object) =>
      request(app)[method](path).auth(token, { type: 'bearer' }).send(body),
  };
}

// The real server, as a child process of the app's tests. An IPC message calls a function of
// ./fixtures by name, with the test context as its first argument.
import { readdir } from 'node:fs/promises';
import { createApp } from '../src/createApp';
import { startListener } from '../src/http/startListener';
import { runEntryPoint } from '../src/runEntryPoint';
import { createTestContext } from './createTestContext';

await runEntryPoint(async () => {
  const fileNames = await readdir(new URL('./fixtures', import.meta.url));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./fixtures/${fileName}`)));
  const fixtures = Object.assign({}, ...modules);

  const context = await createTestContext();
  const app = createApp(context);
  const listener = await startListener(
    (request, response) => {
      // The app takes the time from this header, so it must follow the test clock.
      response.setHeader('Date', context.clock.getNow().toUTCString());
      app(request, response);
    },
    '127.0.0.1',
    0
  );

  process.on('message', async ({ name, args }) => {
    try {
      process.send({ result: await fixtures[name](context, ...args) });
    } catch (error) {
      process.send({ error: `Fixture ${name} failed: ${error.stack}` });
    }
  });
  process.on('disconnect', async () => {
    await listener.close();
    await context.close();
  });
  process.send({ result: listener.port });
});

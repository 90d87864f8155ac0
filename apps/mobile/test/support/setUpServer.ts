import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_ENTRY = path.join(__dirname, '../../../server/test/forkedServer.ts');

let serverProcess;
let serverUrl: string;

async function receiveResult() {
  const [{ result, error }] = await once(serverProcess, 'message');
  if (error) throw new Error(error);
  return result;
}

export function getServerUrl() {
  return serverUrl;
}

/** Calls the function `name` of the server's test/fixtures directory in the server process. */
export function runFixture(name: string, ...args: unknown[]) {
  serverProcess.send({ name, args });
  return receiveResult();
}

/** Gives a test file the real server, with a database that is emptied before each test. */
export function setUpServer() {
  beforeAll(async () => {
    // Expo replaces fetch and URL, so the server cannot run in the Jest process.
    serverProcess = fork(SERVER_ENTRY, {
      execArgv: ['--import', 'tsx'],
      cwd: path.dirname(SERVER_ENTRY),
    });
    serverUrl = `http://127.0.0.1:${await receiveResult()}`;
  });
  beforeEach(() => runFixture('resetContext'));
  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
}

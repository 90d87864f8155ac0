import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { dropDatabase } from '../apps/server/dev/databases';

const STARTUP_TIMEOUT_MS = 300_000;

export interface DevEnvironment {
  apiUrl: string;
  metroUrl: string;
  previewUrl: string;
  getOutput(): string;
  stop(): Promise<void>;
}

/** Runs `npm run dev` on free ports, with a temporary database. */
export async function startDevEnvironment(): Promise<DevEnvironment> {
  const [PORT, METRO_PORT, PREVIEW_PORT] = (
    await Promise.all([getPort(), getPort(), getPort()])
  ).map(String);
  const databaseName = `morocota_test_preview_${PORT}`;
  const child = spawn('npm', ['run', 'dev'], {
    env: {
      ...process.env,
      NODE_ENV: 'development',
      HOST: '127.0.0.1',
      PORT,
      METRO_PORT,
      PREVIEW_PORT,
      DEV_DATABASE_NAME: databaseName,
    },
    // A process group of its own, so that `stop` can signal it as Ctrl-C does.
    detached: true,
  });
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const environment: DevEnvironment = {
    apiUrl: `http://127.0.0.1:${PORT}`,
    metroUrl: `http://127.0.0.1:${METRO_PORT}`,
    previewUrl: `http://127.0.0.1:${PREVIEW_PORT}`,
    getOutput: () => output,
    async stop() {
      if (child.pid && child.exitCode === null) process.kill(-child.pid, 'SIGINT');
      await closed;
      await dropDatabase(databaseName);
    },
  };

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  for (const url of [
    `${environment.apiUrl}/health`,
    `${environment.metroUrl}/status`,
    environment.previewUrl,
  ]) {
    while (!(await fetch(url).catch(() => null))?.ok) {
      if (child.exitCode !== null || Date.now() > deadlineMs) {
        await environment.stop();
        throw new Error(`npm run dev did not serve ${url}:\n${output}`);
      }
      await sleep(250);
    }
  }
  return environment;
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import rootPackage from '../../../package.json';
import { DEVELOPMENT_ENVIRONMENT, getSourceEnvironment } from '../dev/environment';

// The arguments after `exec node` in `npm start`, without a developer's .env file.
const NODE_ARGUMENTS = rootPackage.scripts.start
  .split(' ')
  .slice(2)
  .filter((argument) => !argument.startsWith('--env-file'));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal`, and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point on a free port, with every rate source at `sourceOrigin`. */
export async function startServerProcess(
  databaseUrl: string,
  sourceOrigin: string,
  environment: NodeJS.ProcessEnv = {}
): Promise<ServerProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: {
      ...DEVELOPMENT_ENVIRONMENT,
      ...getSourceEnvironment(sourceOrigin),
      DATABASE_URL: databaseUrl,
      PORT: '0',
      ...environment,
    },
    cwd: new URL('../../..', import.meta.url),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [firstLogLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(([exitCode]) =>
      Promise.reject(new Error(`The server exited with code ${exitCode}`))
    ),
  ]);

  return {
    url: `http://127.0.0.1:${JSON.parse(firstLogLine).port}`,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the app's 60 s poll, so that a phone does not repeat the handshake for each poll.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface Listener {
  port: number;
  /** Stops accepting connections, and waits up to `timeoutMs` for active requests. */
  close(timeoutMs?: number): Promise<void>;
}

export async function startListener(
  handleRequest: RequestListener,
  host: string,
  port: number
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs = 0) {
      // server.close() leaves a connection open if it becomes idle later.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}

import type { RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { startListener } from '../src/http/startListener';

/** Serves `handleRequest` until the current test ends, and returns its origin. */
export async function serveOnLoopback(handleRequest: RequestListener) {
  const listener = await startListener(handleRequest, '127.0.0.1', 0);
  onTestFinished(() => listener.close());
  return `http://127.0.0.1:${listener.port}`;
}

import type { Response } from 'express';

/** Lets caches store the response, on the condition that they revalidate its ETag on each use. */
export function sendPublicJson(response: Response, body: unknown): void {
  response.set('Cache-Control', 'no-cache').json(body);
}

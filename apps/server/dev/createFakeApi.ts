import { Router, type RequestHandler } from 'express';

const SLOW_DELAY_MS = 12_000;

function refuseContributions(status: number, body: object): RequestHandler {
  return (request, response, next) => {
    if (request.method === 'POST' && request.path.startsWith('/stations/')) {
      response.status(status).json({ message: 'Refused by the fake API', ...body });
    } else {
      next();
    }
  };
}

const forwardRequest: RequestHandler = (_request, _response, next) => next();

const FAULTS = new Map<string, RequestHandler>([
  ['none', forwardRequest],
  ['slow', (_request, _response, next) => setTimeout(next, SLOW_DELAY_MS).unref()],
  ['unreachable', (request) => request.socket.destroy()],
  ['401', refuseContributions(401, { code: 'unauthorized' })],
  ['409', refuseContributions(409, { code: 'vote_too_soon', retryAfterSeconds: 600 })],
  ['422', refuseContributions(422, { code: 'too_far' })],
]);

/** `PUT /dev/fault/<name>` selects a failure case. Requests that it does not affect reach the real app. */
export function createFakeApi(): Router {
  let handleRequest = forwardRequest;

  return Router()
    .put('/dev/fault/:name', (request, response) => {
      const fault = FAULTS.get(request.params.name);
      handleRequest = fault ?? handleRequest;
      response.status(fault ? 200 : 404).json({ faults: [...FAULTS.keys()] });
    })
    .use((request, response, next) => handleRequest(request, response, next));
}

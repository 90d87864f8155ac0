import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isConnectionError } from '../database/isConnectionError';
import { HttpError } from './HttpError';

// Express and its body parser report malformed or oversized requests with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status) {
    return new HttpError(status, {
      code: 'invalid_input',
      message: `Unreadable request: ${STATUS_CODES[status]}`,
    });
  }
  if (isConnectionError(error)) {
    return new HttpError(503, { code: 'unavailable', message: 'The database is unavailable' });
  }
  return new HttpError(500, { code: 'internal_error', message: 'Internal server error' });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, body } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error, path: request.path }, 'Request failed');
    if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
    response.status(status).set('Cache-Control', 'no-store').json(body);
  };
}

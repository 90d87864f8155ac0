import type { ApiErrorBody } from '@morocota/core';

/** Thrown to answer a request with `status` and `body`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody
  ) {
    super(body.message);
  }
}

export function createNotFoundError(resourceName: string, id: string): HttpError {
  return new HttpError(404, { code: 'not_found', message: `No ${resourceName} has id=${id}` });
}

export function createInvalidInputError(message: string): HttpError {
  return new HttpError(400, { code: 'invalid_input', message });
}

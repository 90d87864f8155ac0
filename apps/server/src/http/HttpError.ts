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

import type { ApiErrorBody } from '@morocota/core';

/** `code` is the server's error code, or `network` when no valid response of our server arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, message, retryAfterSeconds }: ApiErrorBody) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

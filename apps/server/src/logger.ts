import { pino, type DestinationStream, type Logger } from 'pino';

// An allowlist, because other properties of an error hold user data (pg's `detail`, a parser's `body`).
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

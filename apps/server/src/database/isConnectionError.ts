// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and socket error codes.
const CODE_PATTERN =
  /^((08|53|57)\w{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg raises these errors without a code.
const MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable|^Query read timeout/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return CODE_PATTERN.test(code) || MESSAGE_PATTERN.test(error.message);
}

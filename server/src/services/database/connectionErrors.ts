/** SQLSTATEs for a failed connection, exhausted resources, a closed database and a shutdown. */
const SQL_STATE_PATTERN = /^(?:08|53|55000|57P)/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** node-postgres gives its own errors no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|when trying to connect$|is not queryable$/;

/** Returns true when `error`, or its cause, means an outage rather than a defect. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    SQL_STATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message) ||
    isConnectionError(cause)
  );
}

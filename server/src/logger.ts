import pino from 'pino';
import type { Logger } from 'pino';

/** Omits the other properties: the `detail` of a database error quotes the values of the row. */
function serializeError(error: NodeJS.ErrnoException) {
  return { code: error.code, message: error.message, stack: error.stack };
}

/** Returns a JSON logger for standard output. Pass an error under the key `error`. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } }, pino.destination({ sync: false }));
}

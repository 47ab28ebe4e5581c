const NETWORK_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)[0-9A-Z]{3}$/;

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';

/** pg gives these errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Returns whether `error` is a database failure after which the same request can succeed. */
export function isDatabaseUnavailable({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    NETWORK_CODE_PATTERN.test(code) ||
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

/** Returns whether a write referred to a row that was deleted after the service checked it. */
export function isMissingReference({ code }: NodeJS.ErrnoException): boolean {
  return code === FOREIGN_KEY_VIOLATION_SQLSTATE;
}

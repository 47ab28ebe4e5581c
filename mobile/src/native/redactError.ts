/** Applied in order, so that a query string is removed before its values are matched. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\?[\w%.-]+=\S*/g, '?[query]'],
  [/[^\s@"'<>()]+(@|%40)[^\s@"'<>()]+/g, '[email]'],
  [/Bearer \S+/gi, '[token]'],
  [/\b(?=[\w.-]*\d)[\w.-]{32,}/g, '[token]'],
  [/(invites?\/)\w+/g, '$1[code]'],
  [/-?\b\d{1,3}\.\d{2,}/g, '[coordinate]'],
  [/\b\d{6}\b/g, '[code]'],
];

const STACK_FRAME = /^\s+at .*(:\d+|\(native)\)?$/;

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Returns a new error with the name and stack frames of `error`, and a message without e-mail
 * addresses, coordinates, tokens, ids or codes. Other properties, such as `cause`, are dropped.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(redactText(String(error)));
  }

  const redactedError = new Error(redactText(error.message));
  const frames = (error.stack ?? '').split('\n').filter(line => STACK_FRAME.test(line));
  redactedError.name = error.name;
  redactedError.stack = [String(redactedError), ...frames].join('\n');

  return redactedError;
}

/** Runs an entry point. A failure prints its message and ends the process with status 1. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    // A connection that fails on several addresses has a code but an empty message.
    console.error(error.message || error.code);
    process.exit(1);
  });
}

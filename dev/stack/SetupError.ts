/** A missing prerequisite. The command prints its two lines without a stack trace. */
export class SetupError extends Error {
  constructor(problem: string, remedy: string) {
    super(`${problem}\n${remedy}`);
  }
}

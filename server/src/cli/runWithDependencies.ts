import { parseConfig, readEnvironment } from '../config';
import { createDependencies } from '../createDependencies';
import type { Dependencies } from '../dependencies';

/** Runs `work` with the configured dependencies and closes them afterwards. */
export async function runWithDependencies<Result>(
  work: (dependencies: Dependencies) => Promise<Result>,
): Promise<Result> {
  const dependencies = createDependencies(parseConfig(readEnvironment()));
  try {
    return await work(dependencies);
  } finally {
    await dependencies.close();
  }
}

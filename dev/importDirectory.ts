import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the exports of each TypeScript file in `directory`, ordered by file name. */
export async function importDirectory<Exports>(directory: string) {
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.ts'));

  return fileNames.sort().map(fileName => ({
    name: path.basename(fileName, '.ts'),
    exports: require(path.join(directory, fileName)) as Exports,
  }));
}

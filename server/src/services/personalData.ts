import type { User } from '@nabura/domain/users';

import type { Dependencies } from '../dependencies';
import { createZipStream } from '../exports/zip';
import type { Chunks, ZipEntry } from '../exports/zip';
import { PERSONAL_LIST_NAMES } from '../repositories/personalData';
import type { ExportFile } from './exports';
import { canReadPhoto } from './photos';
import { getTrace } from './traces';
import { getUser } from './users';

/** Yields one JSON object: the fields of `user` and a list for each kind of personal data. */
async function* generateDocument(dependencies: Dependencies, user: User): Chunks {
  const { personalData } = dependencies.repositories;

  yield '{\n';
  for (const [fieldName, value] of Object.entries(user)) {
    yield `"${fieldName}": ${JSON.stringify(value)},\n`;
  }
  for (const listName of PERSONAL_LIST_NAMES) {
    const rows = await personalData.listRows(listName, user.id);
    yield `"${listName}": ${JSON.stringify(rows, null, 2)},\n`;
  }

  // A trace can have megabytes of points, so only one is in memory at a time.
  yield '"traces": [\n';
  for (const [index, traceId] of (await personalData.listTraceIds(user.id)).entries()) {
    const trace = await getTrace(dependencies, user.id, traceId);
    yield `${index > 0 ? ',\n' : ''}${JSON.stringify(trace)}`;
  }
  yield '\n]}\n';
}

async function* generateZipEntries(
  dependencies: Dependencies,
  user: User,
): AsyncIterable<ZipEntry> {
  const { mediaStorage, repositories } = dependencies;
  yield { name: 'data.json', content: generateDocument(dependencies, user) };

  for (const key of await repositories.personalData.listPhotoKeys(user.id)) {
    const isReadable = await canReadPhoto(dependencies, user.id, key);
    const content = isReadable ? await mediaStorage.readPhoto(key, 'full') : null;
    if (content) {
      yield { name: `photos/${key}.jpg`, content, isCompressed: true };
    }
  }
}

export async function exportPersonalData(
  dependencies: Dependencies,
  userId: string,
  format: 'json' | 'zip',
): Promise<ExportFile> {
  const user = await getUser(dependencies, userId);

  const content =
    format === 'zip'
      ? createZipStream(generateZipEntries(dependencies, user))
      : generateDocument(dependencies, user);
  return { fileName: `nabura-data.${format}`, content };
}

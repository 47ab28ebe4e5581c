import { once } from 'node:events';
import { Readable } from 'node:stream';

import archiver from 'archiver';
import type { Archiver } from 'archiver';

export type Chunks = AsyncIterable<string | Buffer>;

export interface ZipEntry {
  name: string;
  content: string | Buffer | Chunks;
  /** Skips the compression of content that is compressed already. */
  isCompressed?: boolean;
}

async function appendEntries(
  archive: Archiver,
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
): Promise<void> {
  for await (const { name, content, isCompressed } of entries) {
    // archiver does not listen for the errors of a source.
    const source = Readable.from(content, { objectMode: false });
    source.on('error', error => archive.destroy(error));

    archive.append(source, { name, store: isCompressed });
    await once(archive, 'entry');
  }
  await archive.finalize();
}

/** Reads an entry only after the previous one is written, so a slow consumer buffers nothing. */
export function createZipStream(entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>): Readable {
  const archive = archiver('zip');
  appendEntries(archive, entries).catch((error: Error) => archive.destroy(error));
  return archive;
}

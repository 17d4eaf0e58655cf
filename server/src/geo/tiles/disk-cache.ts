import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const BLOCK_BYTES = 4096;
/** Eviction leaves this fraction of the capacity free, and runs again once that much has been written. */
const HEADROOM_FRACTION = 0.1;

function roundUpToBlocks(sizeBytes: number): number {
  return Math.ceil(sizeBytes / BLOCK_BYTES) * BLOCK_BYTES;
}

/** A size-bounded directory of files. It keeps no index, so several processes can share it. */
export class DiskCache {
  // The directory's size is unknown at start-up, so the first write triggers an eviction pass.
  private bytesSinceEviction = Infinity;

  constructor(
    private readonly directory: string,
    private readonly maxBytes: number,
  ) {}

  /** An unreadable entry counts as a miss. */
  readEntry(key: string): Promise<Buffer | undefined> {
    return readFile(path.join(this.directory, key)).catch(() => undefined);
  }

  async writeEntry(key: string, content: Buffer): Promise<void> {
    this.bytesSinceEviction += roundUpToBlocks(content.length);
    await mkdir(this.directory, { recursive: true });
    // The rename keeps a partly written file from readers.
    const temporaryPath = path.join(this.directory, randomUUID());
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path.join(this.directory, key));
    if (this.bytesSinceEviction < this.maxBytes * HEADROOM_FRACTION) return;
    this.bytesSinceEviction = 0;
    await this.evictEntries();
  }

  /** Deletes the least recently read entries. Calls are sequential, so that they occupy one libuv thread. */
  private async evictEntries(): Promise<void> {
    const entries = [];
    for (const key of await readdir(this.directory)) {
      // Another process may have evicted the file.
      const stats = await stat(path.join(this.directory, key)).catch(() => undefined);
      if (stats) entries.push({ key, sizeBytes: roundUpToBlocks(stats.size), accessTimeMs: stats.atimeMs });
    }
    let totalBytes = 0;
    for (const { key, sizeBytes } of entries.sort((first, second) => second.accessTimeMs - first.accessTimeMs)) {
      totalBytes += sizeBytes;
      if (totalBytes > this.maxBytes * (1 - HEADROOM_FRACTION))
        await rm(path.join(this.directory, key), { force: true });
    }
  }
}

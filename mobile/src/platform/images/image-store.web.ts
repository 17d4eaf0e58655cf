import { openDB } from 'idb';

import { DEVICE_STORE_VERSION, MAX_KEY_CHARACTER } from '../storage/types';
import { type ImageStore, JPEG_MEDIA_TYPE } from './types';

const DATABASE_NAME = 'waypact-images';
const STORE_NAME = 'images';

function getDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/${MAX_KEY_CHARACTER}`);
}

export function createImageStore(): ImageStore {
  const database = openDB(DATABASE_NAME, DEVICE_STORE_VERSION, {
    upgrade: (upgradedDatabase) => void upgradedDatabase.createObjectStore(STORE_NAME),
  });
  const objectUrlByPath = new Map<string, string>();

  async function deleteRange(range: IDBKeyRange): Promise<void> {
    await (await database).delete(STORE_NAME, range);
    for (const [path, objectUrl] of objectUrlByPath) {
      if (!range.includes(path)) continue;
      URL.revokeObjectURL(objectUrl);
      objectUrlByPath.delete(path);
    }
  }

  return {
    async writeImage(path, source) {
      // Safari's private mode stores buffers but no blobs.
      const bytes = typeof source === 'string' ? await (await fetch(source)).arrayBuffer() : source;
      await (await database).put(STORE_NAME, bytes, path);
      if (typeof source === 'string') URL.revokeObjectURL(source);
    },
    async getImageUri(path) {
      const bytes: ArrayBuffer | undefined = objectUrlByPath.has(path)
        ? undefined
        : await (await database).get(STORE_NAME, path);
      if (bytes && !objectUrlByPath.has(path)) {
        objectUrlByPath.set(path, URL.createObjectURL(new Blob([bytes], { type: JPEG_MEDIA_TYPE })));
      }
      return objectUrlByPath.get(path);
    },
    async listNames(directory) {
      const paths = (await (await database).getAllKeys(STORE_NAME, getDirectoryRange(directory))) as string[];
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]!))];
    },
    deleteImage: (path) => deleteRange(IDBKeyRange.only(path)),
    deleteDirectory: (directory) => deleteRange(getDirectoryRange(directory)),
  };
}

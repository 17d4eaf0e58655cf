import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from './types';

const ROOT_DIRECTORY_NAME = 'images';

// iOS moves the document directory on an app update, so absolute URIs are never stored.
function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

async function deleteEntry(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export function createImageStore(): ImageStore {
  return {
    async writeImage(path, source) {
      const temporaryFile = typeof source === 'string' ? new File(source) : new File(Paths.cache, randomUUID());
      if (typeof source !== 'string') temporaryFile.write(new Uint8Array(source));
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      temporaryFile.moveSync(file, { overwrite: true });
    },
    async getImageUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : undefined;
    },
    async listNames(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    deleteImage: (path) => deleteEntry(getFile(path)),
    deleteDirectory: (path) => deleteEntry(getDirectory(path)),
  };
}

import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, OutputFile, TemporaryFile } from './types';

/** Safari reads a download's URL only after the user has confirmed it. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function createBrowserFile({ name, mimeType, bytes }: OutputFile): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType });
}

function createTemporaryFile(file: OutputFile): TemporaryFile {
  const uri = URL.createObjectURL(createBrowserFile(file));
  return { uri, deleteFile: () => URL.revokeObjectURL(uri) };
}

function downloadFile(file: OutputFile): void {
  const { uri, deleteFile } = createTemporaryFile(file);
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  setTimeout(deleteFile, DOWNLOAD_URL_LIFETIME_MS);
}

export function createFileService(): FileService {
  return {
    createTemporaryFile,
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset?.file) return undefined;
      const { file, uri } = asset;
      URL.revokeObjectURL(uri);
      return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
    async shareFile(file) {
      const shareData = { files: [createBrowserFile(file)] };
      if (!navigator.canShare?.(shareData)) return downloadFile(file);
      // Browsers refuse some file types, and any share long after the press. `AbortError` is the user's cancellation.
      await navigator.share(shareData).catch((error: Error) => error.name === 'AbortError' || downloadFile(file));
    },
    async saveMedia(file) {
      downloadFile(file);
      return 'downloaded';
    },
  };
}

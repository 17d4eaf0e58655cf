import { getDocumentAsync } from 'expo-document-picker';

import { DownloadError, type FileService, type OutputFile, type RemoteFile, type TemporaryFile } from './types';

/** Safari reads a download's URL only after the user has confirmed it. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function createBrowserFile({ name, mimeType, bytes }: OutputFile): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType });
}

function createObjectUrl(file: File): TemporaryFile {
  const uri = URL.createObjectURL(file);
  return { uri, deleteFile: () => URL.revokeObjectURL(uri) };
}

function downloadFile(file: File): void {
  const { uri, deleteFile } = createObjectUrl(file);
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  setTimeout(deleteFile, DOWNLOAD_URL_LIFETIME_MS);
}

async function shareBrowserFile(file: File): Promise<void> {
  const shareData = { files: [file] };
  if (!navigator.canShare?.(shareData)) return downloadFile(file);
  // Browsers refuse some file types, and any share long after the press. `AbortError` is the user's cancellation.
  await navigator.share(shareData).catch((error: Error) => error.name === 'AbortError' || downloadFile(file));
}

function throwDownloadError({ message }: Error): never {
  throw new DownloadError(message);
}

/** A blob stays outside the JavaScript heap, and a browser can move a large one to disk. */
async function fetchFile({ name, mimeType, url, headers, signal }: RemoteFile): Promise<File> {
  const response = await fetch(url, { headers, signal }).catch(throwDownloadError);
  if (!response.ok) throw new DownloadError(`response has status=${response.status}`, response.status);
  return new File([await response.blob().catch(throwDownloadError)], name, { type: mimeType });
}

export function createFileService(): FileService {
  return {
    createTemporaryFile: (file) => createObjectUrl(createBrowserFile(file)),
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset?.file) return undefined;
      const { file, uri } = asset;
      URL.revokeObjectURL(uri);
      return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
    shareFile: (file) => shareBrowserFile(createBrowserFile(file)),
    shareRemoteFile: async (file) => shareBrowserFile(await fetchFile(file)),
    async saveMedia(file) {
      downloadFile(createBrowserFile(file));
      return 'downloaded';
    },
  };
}

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { DownloadError, type FileService, type OutputFile, type TemporaryFile } from './types';

export function createFileService(): FileService {
  const outputDirectory = new Directory(Paths.cache, 'output');
  // The receiving app may read a shared file after the sheet has closed, so files stay until the next start.
  if (outputDirectory.exists) outputDirectory.delete();

  function createTemporaryFile({ name, bytes }: OutputFile): TemporaryFile {
    const file = new File(outputDirectory, randomUUID(), name);
    file.create({ intermediates: true });
    file.write(bytes);
    return {
      uri: file.uri,
      deleteFile() {
        if (file.exists) file.delete();
      },
    };
  }

  return {
    createTemporaryFile,
    async pickFile() {
      // Neither system has a reliable MIME type for GPX, and a filter would disable valid files.
      const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
    },
    shareFile: (file) => shareAsync(createTemporaryFile(file).uri, { mimeType: file.mimeType, dialogTitle: file.name }),
    async shareRemoteFile({ name, mimeType, url, headers, signal }) {
      const file = new File(outputDirectory, randomUUID(), name);
      file.parentDirectory.create({ intermediates: true });
      await File.downloadFileAsync(url, file, { headers, signal }).catch(({ message }: Error) => {
        if (file.exists) file.delete();
        // The library reports the HTTP status only in its message.
        throw new DownloadError(message, Number(/response has status:? (\d+)/.exec(message)?.[1]) || undefined);
      });
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async saveMedia(file) {
      const isWriteOnly = true;
      if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return 'denied';
      const { uri, deleteFile } = createTemporaryFile(file);
      await Asset.create(uri).finally(deleteFile);
      return 'saved';
    },
  };
}

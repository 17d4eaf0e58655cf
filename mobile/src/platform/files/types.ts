export interface PickedFile {
  name: string;
  /** Known before the file is read, so that an oversized one is refused at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  /** A file name with its extension and no directory. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface RemoteFile extends Omit<OutputFile, 'bytes'> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export class DownloadError extends Error {
  /** `status` is undefined unless the server refused the request. */
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export interface TemporaryFile {
  uri: string;
  deleteFile(): void;
}

export interface FileService {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the system share sheet. A browser that cannot share `file` downloads it. */
  shareFile(file: OutputFile): Promise<void>;
  /** `shareFile` for a download that may not fit in memory. A failed download rejects with `DownloadError`. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  /** Adds an image or a video to the photo library. A browser downloads it. */
  saveMedia(file: OutputFile): Promise<'saved' | 'downloaded' | 'denied'>;
  /** Gives `file` a URI that a media view can load. */
  createTemporaryFile(file: OutputFile): TemporaryFile;
}

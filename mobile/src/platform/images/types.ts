export interface ImageService {
  /** Returns the URIs of the chosen images; none if the user cancels. Browsers ignore a `maxCount` above 1. */
  pickImages(maxCount: number): Promise<string[]>;
  /** As `pickImages`, for one new photo. Returns `undefined` if the camera permission is denied. */
  captureImages(): Promise<string[] | undefined>;
  /** Returns the temporary URI of an upright JPEG of at most `maxSizePx` per side. Rejects if `uri` is no image. */
  resizeToJpeg(uri: string, maxSizePx: number): Promise<string>;
  /** Adds the JPEG at `uri` to `form` as the part `file`. The server reads only the fields that precede it. */
  appendJpeg(form: FormData, uri: string): Promise<void>;
}

/** Durable JPEG files. Paths are relative and separated by `/`. */
export interface ImageStore {
  /** `source` is the bytes of a JPEG, or a local URI that is invalid afterwards. The write is atomic. */
  writeImage(path: string, source: ArrayBuffer | string): Promise<void>;
  /** Returns `undefined` if there is no file at `path`. */
  getImageUri(path: string): Promise<string | undefined>;
  /** Returns the names of the files and directories directly inside `directory`. */
  listNames(directory: string): Promise<string[]>;
  deleteImage(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}

export const JPEG_QUALITY = 0.8;
export const JPEG_MEDIA_TYPE = 'image/jpeg';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface QrScannerService {
  /** Requests the camera permission and loads the QR decoder. */
  prepareScanner(): Promise<CameraAccess>;
}

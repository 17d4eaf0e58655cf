import { Camera } from 'expo-camera';

import type { QrScannerService } from './types';

export const qrScanner: QrScannerService = {
  prepareScanner: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
};

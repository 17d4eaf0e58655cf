import { Asset } from 'expo-asset';
// The version of zxing-wasm must equal the one that barcode-detector depends on.
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

import type { QrScannerService } from './types';

export const qrScanner: QrScannerService = {
  async prepareScanner() {
    const [{ Camera, CameraView }, { prepareZXingModule }] = await Promise.all([
      import('expo-camera'),
      import('barcode-detector'),
    ]);
    if (!(await CameraView.isAvailableAsync())) return 'unavailable';
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
    // By default, expo-camera's decoder loads its WebAssembly from a CDN.
    await prepareZXingModule({
      overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri },
      fireImmediately: true,
    });
    return 'granted';
  },
};

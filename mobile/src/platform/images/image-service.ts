import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { appendJpeg, resizeToJpeg } from './jpeg';
import type { ImageService } from './types';

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const imageService: ImageService = {
  // The system picker needs no media library permission.
  pickImages: (maxCount) =>
    launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }).then(getAssetUris),
  async captureImages() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getAssetUris(await launchCameraAsync()) : undefined;
  },
  resizeToJpeg,
  appendJpeg,
};

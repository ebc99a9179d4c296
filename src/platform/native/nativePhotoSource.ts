import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { cameraAvailabilityModule } from '../../../modules/uikit-services';
import type { ImageEncoding, ImageSelection, PhotoSource } from '../photoSource';

export const nativePhotoSource: PhotoSource = {
  selectImages: (origin, selectionLimit) =>
    origin === 'camera' ? takePhoto() : selectLibraryImages(selectionLimit),

  async encodeImage(uri, encoding) {
    try {
      return await saveAsJpeg(uri, encoding);
    } finally {
      const pickedFile = new File(uri);
      if (pickedFile.exists) pickedFile.delete();
    }
  },
};

async function takePhoto(): Promise<ImageSelection> {
  // Android reports a missing camera by rejecting the launch.
  const cameraType = cameraAvailabilityModule
    ? await cameraAvailabilityModule.findCameraType()
    : CameraType.back;
  if (!cameraType) return { type: 'noCamera' };
  if (!(await requestCameraPermissionsAsync()).granted) return { type: 'permissionDenied' };
  try {
    return toImageSelection(await launchCameraAsync({ mediaTypes: 'images', cameraType }));
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    if (code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT') return { type: 'noCamera' };
    // Android 9 and older also ask for storage permission at this point.
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { type: 'permissionDenied' };
    throw error;
  }
}

/** The systems' pickers run outside the app, and need no library permission. */
async function selectLibraryImages(selectionLimit: number): Promise<ImageSelection> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return toImageSelection(result);
}

function toImageSelection(result: ImagePickerResult): ImageSelection {
  if (result.canceled) return { type: 'cancelled' };
  return { type: 'selected', uris: result.assets.map((asset) => asset.uri) };
}

async function saveAsJpeg(uri: string, encoding: ImageEncoding): Promise<string> {
  const { maxDimension, jpegQuality } = encoding;
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxDimension,
    maxHeight: maxDimension,
  });
  // Both objects hold a decoded bitmap, which the garbage collector would free too late for a batch.
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
    .finally(() => image.release());
  return result.uri;
}

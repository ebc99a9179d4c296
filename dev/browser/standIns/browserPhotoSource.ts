import type { PhotoSource } from '../../../src/platform/photoSource';
import { chooseFiles } from './chooseFiles';

/** The browser's file chooser stands in for both the camera and the library. */
export const browserPhotoSource: PhotoSource = {
  async selectImages(origin) {
    const files = await chooseFiles({ accept: 'image/*', multiple: origin === 'library' });
    if (files.length === 0) return { type: 'cancelled' };
    return { type: 'selected', uris: files.map((file) => URL.createObjectURL(file)) };
  },

  async encodeImage(uri, { maxDimension, jpegQuality }) {
    const file = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(image.width * scale)),
      Math.max(1, Math.round(image.height * scale)),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
    return URL.createObjectURL(jpeg);
  },
};

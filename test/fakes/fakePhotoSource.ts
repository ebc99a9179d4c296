import type { FileStorage } from '../../src/platform/fileStorage';
import type {
  ImageEncoding,
  ImageSelection,
  PhotoOrigin,
  PhotoSource,
} from '../../src/platform/photoSource';

const UNREADABLE_URI_PREFIX = 'picked://unreadable/';

export class FakePhotoSource implements PhotoSource {
  /** What the maker selects next; empty to cancel. The camera returns the first only. */
  selectedImages: ('readable' | 'unreadable')[] = ['readable'];
  isPermissionDenied = false;
  hasCamera = true;
  /** The content of every encoded image. The default is only JPEG's start and end markers. */
  jpegBytes: Uint8Array = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  lastSelectionLimit: number | null = null;
  readonly encodings: ImageEncoding[] = [];

  constructor(private readonly fileStorage: FileStorage) {}

  /** Like the file picker of older Android versions, it does not enforce `selectionLimit`. */
  async selectImages(origin: PhotoOrigin, selectionLimit: number): Promise<ImageSelection> {
    this.lastSelectionLimit = selectionLimit;
    if (origin === 'camera' && !this.hasCamera) return { type: 'noCamera' };
    if (this.isPermissionDenied) return { type: 'permissionDenied' };
    const images = origin === 'camera' ? this.selectedImages.slice(0, 1) : this.selectedImages;
    if (images.length === 0) return { type: 'cancelled' };
    return { type: 'selected', uris: images.map((image, index) => `picked://${image}/${index}`) };
  }

  async encodeImage(uri: string, encoding: ImageEncoding): Promise<string> {
    if (uri.startsWith(UNREADABLE_URI_PREFIX)) throw new Error(`cannot decode image at ${uri}`);
    this.encodings.push(encoding);
    const fileName = `encoded-${this.encodings.length}.jpg`;
    return this.fileStorage.writeTemporaryFile(fileName, this.jpegBytes);
  }
}

export type PhotoOrigin = 'camera' | 'library';

export type ImageSelection =
  { type: 'selected'; uris: string[] } | { type: 'cancelled' | 'permissionDenied' | 'noCamera' };

export interface ImageEncoding {
  /** The limit for width and height in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface PhotoSource {
  /** Opens the camera or the library, asking for permission where the system requires it. */
  selectImages(origin: PhotoOrigin, selectionLimit: number): Promise<ImageSelection>;
  /**
   * Re-encodes a selected image as a JPEG without metadata, and returns the URI of that temporary
   * file. Deletes the picker's copy at `uri`, which can contain a location. Rejects when the image
   * cannot be decoded or written.
   */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<string>;
}

/** A rectangle in window coordinates, at which iPadOS points a popover. */
export interface PopoverAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface SharedFile {
  uri: string;
  mimeType: 'application/pdf' | 'application/zip';
}

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the file was sent anywhere. */
  shareFile(file: SharedFile, anchor: PopoverAnchor): Promise<void>;
}

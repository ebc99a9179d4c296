export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system's document picker for files of any type. Resolves to none on cancel. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}

/** The app's files. A `path` is relative to the documents directory; a `uri` is absolute. */
export interface FileStorage {
  /** Returns the URI that `path` has during this launch. Never store it. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Moves the file at `sourceUri` to `path`, creating directories and replacing an existing file. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files directly inside `directory`; none when it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Writes `bytes` to the cache directory, and returns the file's URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Returns the free space of the device's storage. */
  getAvailableByteCount(): Promise<number>;
}

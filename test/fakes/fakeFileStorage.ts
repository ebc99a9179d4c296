import type { FileStorage } from '../../src/platform/fileStorage';

const CACHE_URI = 'file:///cache/';
const AVAILABLE_BYTE_COUNT = 10_000_000_000;

export class FakeFileStorage implements FileStorage {
  /** The documents directory, by relative path. */
  readonly files = new Map<string, Uint8Array>();
  /** The files outside the documents directory, by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  /** Assign another value to simulate an iOS app update, which moves the directory. */
  documentsUri = 'file:///documents/';
  /** While set, every write rejects. */
  isFull = false;

  getUri(path: string): string {
    return this.documentsUri + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    this.assertFreeSpace(path);
    const bytes = this.readFile(sourceUri);
    this.temporaryFiles.delete(sourceUri);
    if (sourceUri.startsWith(this.documentsUri)) this.files.delete(this.toPath(sourceUri));
    this.files.set(path, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listFiles(directory: string): Promise<string[]> {
    const prefix = `${directory}/`;
    return [...this.files.keys()].filter(
      (path) => path.startsWith(prefix) && !path.includes('/', prefix.length),
    );
  }

  async writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
    this.assertFreeSpace(fileName);
    this.temporaryFiles.set(CACHE_URI + fileName, bytes);
    return CACHE_URI + fileName;
  }

  async getAvailableByteCount(): Promise<number> {
    return this.isFull ? 0 : AVAILABLE_BYTE_COUNT;
  }

  /** Returns the content of a temporary file, or of a file in the documents directory. */
  readFile(uri: string): Uint8Array {
    const bytes = uri.startsWith(this.documentsUri)
      ? this.files.get(this.toPath(uri))
      : this.temporaryFiles.get(uri);
    if (!bytes) throw new Error(`no file exists at uri ${uri}`);
    return bytes;
  }

  private toPath(uri: string): string {
    return uri.slice(this.documentsUri.length);
  }

  private assertFreeSpace(path: string): void {
    if (this.isFull) throw new Error(`no space left on device to write ${path}`);
  }
}

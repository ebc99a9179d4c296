import type { FilePicker, PickedFile } from '../../src/platform/filePicker';

/** A string `content` is encoded as UTF-8. */
export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker implements FilePicker {
  /** The selection of the next `pickFiles` call. Empty means that the picker is cancelled. */
  nextFiles: PickedFile[] = [];

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<PickedFile[]> {
    const files = this.nextFiles;
    this.nextFiles = [];
    return allowsMultiple ? files : files.slice(0, 1);
  }
}

import type { PopoverAnchor, SharedFile, Sharing } from '../../src/platform/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: (SharedFile & { anchor: PopoverAnchor })[] = [];

  async shareFile(file: SharedFile, anchor: PopoverAnchor): Promise<void> {
    this.sharedFiles.push({ ...file, anchor });
  }
}

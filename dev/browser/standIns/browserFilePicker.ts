import type { FilePicker } from '../../../src/platform/filePicker';
import { chooseFiles } from './chooseFiles';

export const browserFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const files = await chooseFiles({ multiple: allowsMultiple });
    return files.map((file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
};

import { File } from 'expo-file-system';

import type { FilePicker } from '../filePicker';

/** No MIME type is requested: providers label CSV inconsistently, and the reader checks content. */
export const nativeFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const { result } = allowsMultiple
      ? await File.pickFileAsync({ multipleFiles: true })
      : await File.pickFileAsync();
    return [result ?? []].flat().map((file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
    }));
  },
};

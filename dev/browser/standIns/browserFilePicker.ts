import type { FilePicker } from '../../../src/platform/filePicker';

export const browserFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowsMultiple;
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return Array.from(input.files ?? [], (file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
};

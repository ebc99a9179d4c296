import type { Sharing } from '../../../src/platform/sharing';
import { getFileName } from './fileUrls';

/** Downloads the file. */
export const browserSharing: Sharing = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = getFileName(uri);
    link.click();
  },
};

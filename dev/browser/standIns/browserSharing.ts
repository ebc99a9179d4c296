import type { Sharing } from '../../../src/platform/sharing';

/** Downloads the file. An object URL has no file name, so its fragment supplies one. */
export const browserSharing: Sharing = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = decodeURIComponent(link.hash.slice(1));
    link.click();
  },
};

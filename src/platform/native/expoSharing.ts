import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';

export const expoSharing: Sharing = {
  shareFile: ({ uri, mimeType }, anchor) => shareAsync(uri, { mimeType, anchor }),
};

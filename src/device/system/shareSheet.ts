import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../../services/platform';
import { getFile } from '../storage/fileStore';

export const shareSheet: ShareSheet = {
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
